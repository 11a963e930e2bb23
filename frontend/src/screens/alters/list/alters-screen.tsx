import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { AlterSearchBar } from '@/components/alter/alter-search-bar';
import { IconButton } from '@/components/button';
import type { EmptyStateProps } from '@/components/empty-state';
import { List } from '@/components/list';
import { Screen } from '@/components/screen';
import { changeSettings } from '@/hooks/write';
import { go } from '@/navigation/navigate';
import { useAlters } from '@/stores/alters';
import { useSetting, useTerms } from '@/stores/settings';
import { useTheme } from '@/styles/theme';
import { AlterItem } from './alter-item';
import { ListSummary } from './list-summary';
import { NewAlterSheet } from './new-alter-sheet';
import { SelectionBar } from './selection-bar';
import { SortSheet } from './sort-sheet';
import { useAlterList } from './use-alter-list';

const CARD_WIDTH = 112;
const COLUMN_WIDTH = 640;

function useGridColumns(): number {
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 32;
  return Math.max(2, Math.floor(width / (CARD_WIDTH * useTheme().textScale)));
}

export function AltersScreen() {
  const t = useTerms();
  const isGrid = useSetting('altersView') === 'grid';
  const gridColumns = useGridColumns();
  const everyone = useAlters();
  const list = useAlterList();
  const { search, alters } = list;
  const [sheet, setSheet] = useState<'add' | 'sort' | null>(null);
  const [selected, setSelected] = useState<ReadonlySet<string> | null>(null);

  const toggle = useCallback(
    (id: string) =>
      setSelected((current) => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );
  const selectedIds = useMemo(() => [...(selected ?? [])], [selected]);

  const add = { label: `Add ${t.anAlter}`, onPress: () => setSheet('add') };

  function emptyState(): EmptyStateProps {
    if (everyone.length === 0) {
      return {
        icon: 'people-outline',
        title: `No ${t.alters} yet`,
        message:
          'A name is enough to start with. It can be changed at any time.',
        action: add,
      };
    }
    const notFound = {
      icon: 'search-outline',
      title: `No ${t.alters} found`,
    } as const;
    if (search.groupId !== null || list.tag !== null) {
      const onPress = () => {
        search.setGroupId(null);
        list.setTag(null);
      };
      return { ...notFound, action: { label: 'Clear the filter', onPress } };
    }
    if (
      search.showHidden ||
      everyone.every(({ status }) => status === 'active')
    )
      return { ...notFound, action: add };
    return {
      ...notFound,
      message: `Dormant, fused and archived ${t.alters} are hidden.`,
      action: {
        label: 'Look there too',
        onPress: () => search.setShowHidden(true),
      },
    };
  }

  return (
    <Screen
      fill
      title={selected ? `${selected.size.toLocaleString()} selected` : t.Alters}
      top={everyone.length > 0 && <AlterSearchBar search={search} />}
      actions={
        selected ? (
          <IconButton
            icon="close"
            label="Stop selecting"
            onPress={() => setSelected(null)}
          />
        ) : (
          <IconButton
            icon={isGrid ? 'list-outline' : 'grid-outline'}
            label={isGrid ? 'Show as rows' : 'Show as cards'}
            onPress={() =>
              changeSettings({ altersView: isGrid ? 'rows' : 'grid' })
            }
          />
        )
      }
      menu={
        selected
          ? undefined
          : [
              everyone.length > 0 && {
                label: 'Select several',
                icon: 'checkbox-outline',
                onPress: () => setSelected(new Set()),
              },
              {
                label: 'Groups',
                icon: 'git-network-outline',
                onPress: () => go('Groups'),
              },
              {
                label: 'Custom fields',
                icon: 'reader-outline',
                onPress: () => go('CustomFields'),
              },
              {
                label: 'Recently deleted',
                icon: 'trash-outline',
                onPress: () => go('DeletedAlters'),
              },
            ]
      }
      fab={selected ? undefined : add}
      footer={
        selected && (
          <SelectionBar ids={selectedIds} onDone={() => setSelected(null)} />
        )
      }
    >
      {everyone.length > 0 && (
        <ListSummary
          list={list}
          selected={selected}
          onSelect={setSelected}
          onSort={() => setSheet('sort')}
        />
      )}
      <List
        // A new order or filter starts from the top.
        key={`${isGrid}/${list.sort}/${list.tag}/${search.groupId}`}
        {...list.scrolling}
        items={alters}
        numColumns={isGrid ? gridColumns : 1}
        drawDistance={120}
        // Rows are reused by place, so a keystroke changes their text and mounts nothing.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ id }) => (
          <AlterItem
            id={id}
            asCard={isGrid}
            isSelected={selected?.has(id)}
            onToggle={toggle}
          />
        )}
        empty={emptyState()}
      />
      {sheet === 'add' && <NewAlterSheet onClose={() => setSheet(null)} />}
      {sheet === 'sort' && (
        <SortSheet list={list} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
