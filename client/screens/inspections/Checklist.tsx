import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { baysCovered, rowBayCounts } from '@shared/rules/assessment';
import type { SiteData } from '@shared/rules/siteData';
import type { Inspection } from '@shared/schema/inspection';
import type { RackRow } from '@shared/schema/layout';

import { BayLine } from './BayLine';
import { RowHeading } from './RowHeading';

/** A row's heading, or the index of a bay of the open row. */
type Item = RackRow | number;

interface Props {
  data: SiteData;
  inspection: Inspection;
  rows: RackRow[];
  openRow?: RackRow;
  /** One pane of a wide screen, or both together as an accordion. */
  shows: 'rows' | 'bays' | 'accordion';
  header?: ReactElement;
  /** Null folds the accordion up. */
  onOpenRow: (rowId: string | null) => void;
}

export function Checklist({
  data,
  inspection,
  rows,
  openRow,
  shows,
  header,
  onOpenRow,
}: Props): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  const isNarrow = useBreakpoint() === 'phone';
  const isAccordion = shows === 'accordion';
  const openAt = openRow && shows !== 'bays' ? rows.indexOf(openRow) : -1;

  const items = useMemo(() => {
    const bays = openRow && shows !== 'rows' ? baysCovered(data, inspection, openRow) : [];
    return shows === 'bays'
      ? bays
      : [...rows.slice(0, openAt + 1), ...bays, ...rows.slice(openAt + 1)];
  }, [data, inspection, rows, openRow, openAt, shows]);

  const shownAt = useRef(openAt);
  useEffect(() => {
    if (openAt === shownAt.current) return;
    shownAt.current = openAt;
    if (openAt >= 0)
      void list.current?.scrollToIndex({ index: openAt, viewPosition: isAccordion ? 0 : 0.5 });
  }, [openAt, isAccordion]);

  const handleRowPress = useCallback(
    (row: RackRow, isOpen: boolean) => onOpenRow(isOpen && isAccordion ? null : row.id),
    [onOpenRow, isAccordion],
  );

  const renderItem = ({ item }: { item: Item }): ReactElement => {
    if (typeof item === 'number') {
      return <BayLine inspection={inspection} row={openRow!} bay={item} isNarrow={isNarrow} />;
    }
    const isOpen = item === openRow;
    const fold = isOpen ? 'chevron-up' : 'chevron-down';
    return (
      <RowHeading
        {...rowBayCounts(data, inspection, item)}
        row={item}
        isOpen={isOpen}
        icon={isAccordion ? fold : 'chevron-right'}
        onPress={handleRowPress}
      />
    );
  };

  return (
    <FlashList
      ref={list}
      testID={`checklist-${shows}`}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'number' ? String(item) : item.id)}
      getItemType={(item) => typeof item}
      initialScrollIndex={openAt > 0 ? openAt : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: Spacing.md } });
