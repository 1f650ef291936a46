import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';

import { VirtualList, type VirtualListRef } from '@/components/VirtualList';
import { Spacing } from '@/constants/theme';
import { FindingRow } from '@/screens/deficiency/FindingRow';
import { useRefresh } from '@/screens/syncCenter/useRefresh';
import { listScrolled } from '@/store/listScroll';
import type { RootState } from '@/store/rootReducer';
import { rowOf, type Finding } from '@shared/rules/siteData';

import type { Listing } from './useListing';

const keyOf = ({ id }: Finding): string => id;

interface Props {
  listing: Listing;
  selectedId: string | undefined;
  onPress: (finding: Finding) => void;
}

/** Opens where the user left this site's list, and goes to the top when the filters change. */
export function FindingList({ listing, selectedId, onPress }: Props): ReactElement {
  const { siteId, view, matches } = listing;
  const { rows } = listing.data;
  const store = useStore<RootState>();
  const refresh = useRefresh();
  const list = useRef<VirtualListRef<Finding>>(null);
  const keptTopId = (): string | undefined => store.getState().listScroll[siteId];

  const [openingIndex] = useState(() => {
    const topId = keptTopId();
    const index = matches.findIndex(({ id }) => id === topId);
    return index > 0 ? index : undefined;
  });

  const shownView = useRef(view);
  useLayoutEffect(() => {
    if (shownView.current !== view) list.current?.scrollToOffset({ offset: 0, animated: false });
    shownView.current = view;
  }, [view]);

  const handleScroll = (): void => {
    // A browser reports the end of a scroll late, when the list may already have closed.
    if (!list.current) return;
    const index = list.current.getFirstVisibleIndex();
    const topId = index > 0 ? matches[index]?.id : undefined;
    if (topId !== keptTopId()) store.dispatch(listScrolled({ siteId, topId }));
  };

  const renderItem = useCallback<ListRenderItem<Finding>>(
    ({ item }) => (
      <View style={styles.cell}>
        <FindingRow
          finding={item}
          rowCode={rowOf({ rows }, item.bayId)?.code ?? ''}
          selected={item.id === selectedId}
          onPress={onPress}
        />
      </View>
    ),
    [rows, selectedId, onPress],
  );

  return (
    <VirtualList
      {...refresh}
      ref={list}
      testID="finding-list"
      data={matches}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialScrollIndex={openingIndex}
      onScroll={handleScroll}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: Spacing.md, paddingBottom: Spacing.sm },
});
