import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { refreshQueriesInView } from '@/hooks/query-client';
import { describeError } from '@/stores/overlays';
import { useColors } from '@/styles/theme';
import { EmptyState } from './empty-state';

export function Loading() {
  return (
    <View className="items-center p-10">
      <ActivityIndicator aria-label="Loading" color={useColors().muted} />
    </View>
  );
}

export const Gone = () => (
  <EmptyState icon="trash-outline" title="This is no longer here" />
);

type Props<Data> = {
  query: { data: Data | undefined; error: Error | null };
  children: (data: NonNullable<Data>) => ReactNode;
};

/** Shows a query's data, or else that it is loading, has failed or found no such record. */
export function Loaded<Data>({
  query: { data, error },
  children,
}: Props<Data>) {
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This could not be read"
        message={describeError(error, 'Nothing has been changed.')}
        action={{ label: 'Try again', onPress: refreshQueriesInView }}
      />
    );
  }
  if (data === undefined) return <Loading />;
  if (data === null) return <Gone />;
  return children(data);
}
