import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList, type VirtualListRef } from '@/components/VirtualList';
import { Radius, Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useTheme } from '@/hooks/useTheme';
import type { LocationView } from '@shared/rules/capacity';
import type { CapacityFilter, ListedLocation, LocationMatches } from '@shared/rules/capacityTable';

import { ColumnHeadings, LocationRow } from './LocationRow';

// The list keeps a layout per item, so it is handed only as many as the user has scrolled to.
const PAGE_SIZE = 500;
const SCREENS_AHEAD = 8;

interface Props {
  /** A new filter starts again from the top, with one page. */
  filter: CapacityFilter;
  matches: LocationMatches;
  onEdit?: (location: LocationView) => void;
}

export function LocationTable({ filter, matches, onEdit }: Props): ReactElement {
  const { colors } = useTheme();
  const isPhone = useBreakpoint() === 'phone';
  const list = useRef<VirtualListRef<ListedLocation>>(null);
  const [paged, setPaged] = useState({ filter, limit: PAGE_SIZE });
  const limit = paged.filter === filter ? paged.limit : PAGE_SIZE;
  const listed = useMemo(() => matches.first(limit), [matches, limit]);
  useLayoutEffect(() => list.current?.scrollToTop({ animated: false }), [filter]);
  const surface = { backgroundColor: colors.card, borderColor: colors.hairline };

  return (
    <View style={[styles.table, !isPhone && styles.framed, surface]}>
      {!isPhone && <ColumnHeadings editable={!!onEdit} />}
      <VirtualList
        ref={list}
        testID="location-table"
        // Rows that cannot be edited take no focus, so the keyboard scrolls the list itself.
        tabIndex={onEdit ? undefined : 0}
        data={listed}
        keyExtractor={({ row, slot }) => row.id + slot}
        renderItem={({ item }) => <LocationRow {...item} stacked={isPhone} onPress={onEdit} />}
        onEndReached={() => setPaged({ filter, limit: listed.length + PAGE_SIZE })}
        onEndReachedThreshold={SCREENS_AHEAD}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, borderTopWidth: 1, overflow: 'hidden' },
  framed: { margin: Spacing.lg, marginTop: 0, borderWidth: 1, borderRadius: Radius.card },
});
