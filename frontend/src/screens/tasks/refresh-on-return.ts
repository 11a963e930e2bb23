import { queryClient } from '@/hooks/query-client';
import { navigationRef } from '@/navigation/navigate';

/** A query paused out of view never reports itself stale, so Home would miss a task ticked elsewhere. */
export const refreshOnReturn = (): (() => void) =>
  navigationRef.addListener('state', () =>
    queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.isInvalidated },
      { cancelRefetch: false },
    ),
  );
