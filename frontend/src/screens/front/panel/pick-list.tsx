import { useCallback, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState, type EmptyStateProps } from '@/components/empty-state';
import { Loaded } from '@/components/loaded';
import type { Act } from '../use-act';
import type { PanelSheet } from './panel-sheets';
import { PickRow } from './pick-row';
import type { Pick } from './use-picks';

/** What fits under the header on a phone. */
const FIRST_ROWS = 5;
const PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 };

type Props = {
  items: Pick[] | undefined;
  error: Error | null;
  header: ReactElement;
  footer: ReactElement;
  empty: EmptyStateProps;
  act: Act;
  onOpen: (sheet: PanelSheet) => void;
};

/** Not the kit's List, which measures before it draws: the panel has to open in a single pass. */
export function PickList({
  items,
  error,
  header,
  footer,
  empty,
  act,
  onOpen,
}: Props) {
  const renderItem = useCallback(
    ({ item }: { item: Pick }) => (
      <PickRow pick={item} act={act} onOpen={onOpen} />
    ),
    [act, onOpen],
  );
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={FIRST_ROWS}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
      ListHeaderComponent={header}
      ListFooterComponent={items?.length ? footer : undefined}
      ListEmptyComponent={
        <Loaded query={{ data: items, error }}>
          {() => <EmptyState {...empty} />}
        </Loaded>
      }
    />
  );
}
