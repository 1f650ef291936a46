import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';

import { VirtualList, type VirtualListRef } from '@/components/VirtualList';
import { Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { baysCovered, rowBayCounts } from '@shared/rules/assessment';
import { rowSafety } from '@shared/rules/blocking';
import { contentOf, type SiteData } from '@shared/rules/siteData';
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
  const list = useRef<VirtualListRef<Item>>(null);
  const isNarrow = useBreakpoint() === 'phone';
  const isAccordion = shows === 'accordion';
  const openAt = openRow && shows !== 'bays' ? rows.indexOf(openRow) : -1;

  const items = useMemo(() => {
    const bays = openRow && shows !== 'rows' ? baysCovered(data, inspection, openRow) : [];
    return shows === 'bays'
      ? bays
      : [...rows.slice(0, openAt + 1), ...bays, ...rows.slice(openAt + 1)];
  }, [data, inspection, rows, openRow, openAt, shows]);

  const [firstOpenAt] = useState(openAt);
  const wasPlaced = useRef(false);
  useEffect(() => {
    if (wasPlaced.current && list.current && openAt >= 0) {
      const { startIndex, endIndex } = list.current.computeVisibleIndices();
      // Beside its bays, a row that is in view stays under the finger that tapped it.
      const staysPut = !isAccordion && openAt >= startIndex && openAt < endIndex;
      if (!staysPut) void list.current.scrollToIndex({ index: openAt });
    }
    wasPlaced.current = true;
  }, [openAt, isAccordion]);

  useLayoutEffect(() => {
    if (shows === 'bays') list.current?.scrollToTop({ animated: false });
  }, [shows, openRow?.id]);

  const handleRowPress = useCallback(
    (row: RackRow, isOpen: boolean) => onOpenRow(isOpen && isAccordion ? null : row.id),
    [onOpenRow, isAccordion],
  );

  const renderItem = ({ item }: { item: Item }): ReactElement => {
    if (typeof item === 'number') {
      const blockedBy = rowSafety(contentOf(data, openRow!.id).findings).blockedBy.get(item);
      return (
        <BayLine
          inspection={inspection}
          row={openRow!}
          bay={item}
          blockedBy={blockedBy}
          isNarrow={isNarrow}
        />
      );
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
    <VirtualList
      ref={list}
      testID={`checklist-${shows}`}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'number' ? String(item) : item.id)}
      getItemType={(item) => typeof item}
      initialScrollIndex={firstOpenAt > 0 ? firstOpenAt : undefined}
      ListHeaderComponent={header}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: Spacing.md } });
