import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '@/stores/appearance';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { Loaded } from './loaded';

type Props<Item> = Omit<FlashListProps<Item>, 'data' | 'renderItem'> & {
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  error?: Error | null;
  loadMore?: () => void;
  /** Rows are recycled: keep no state of their own in them. */
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  empty: EmptyStateProps;
};

// The bottom padding keeps the last row clear of a FAB.
const PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 96 };
const FROM_THE_TOP = { disabled: true };

/** A virtualised list with its loading, error and empty states. */
export function List<Item extends { id: string }>({
  items,
  error = null,
  loadMore,
  renderItem,
  header,
  empty,
  ...list
}: Props<Item>) {
  const gap = useIsCompact() ? 'pb-1' : 'pb-2';
  return (
    <FlashList
      data={error ? [] : items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View className={gap}>{renderItem(item, index)}</View>
      )}
      onEndReached={loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={FROM_THE_TOP}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={{ data: items, error }}>
          {() => <EmptyState {...empty} />}
        </Loaded>
      }
      {...list}
    />
  );
}
