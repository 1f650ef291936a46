import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import type { Translate } from '@/i18n';
import { RefreshButton } from '@/screens/syncCenter/RefreshButton';
import { filtersReset } from '@/store/filters';
import { useAppDispatch } from '@/store/hooks';
import { changedFacets } from '@shared/rules/findingFilter';

import { FACET_OPTIONS } from './facetOptions';
import type { Listing } from './useListing';

/** Names the chips that are on, since some may be scrolled out of sight. */
function filterText(t: Translate, { view, data }: Listing): string {
  const changed = changedFacets(view);
  const groups = changed.map((facet) => {
    const chosen: string[] = view[facet];
    const names =
      facet === 'rows'
        ? chosen.map((key) => t('bay.row', { code: data.rows.get(key)?.code ?? '' }))
        : FACET_OPTIONS[facet]
            .filter(({ value }) => chosen.includes(value))
            .map(({ label }) => t(label));
    return names.join(', ') || t('list.anyStatus');
  });
  if (!changed.includes('statuses')) groups.push(t('list.unresolved'));
  return groups.join(' · ');
}

interface Props {
  listing: Listing;
  onSort: () => void;
}

export function ListSummary({ listing, onSort }: Props): ReactElement {
  const { siteId, view, matches, total, isFiltered } = listing;
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const isPhone = useBreakpoint() === 'phone';
  const order = t(`list.sort.${view.sort}`);

  return (
    <View style={styles.summary}>
      <View style={styles.words}>
        <Text variant="button" aria-live="polite">
          {t('list.shown', { shown: matches.length, total })}
        </Text>
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {filterText(t, listing)}
        </Text>
      </View>
      {isFiltered && (
        <Button
          compact
          variant="ghost"
          icon="x"
          label={t('list.clear')}
          aria-label={t('list.clearFilters')}
          onPress={() => dispatch(filtersReset({ siteId }))}
        />
      )}
      {!(isPhone && isFiltered) && (
        <Button
          compact
          variant="ghost"
          icon="arrow-down"
          label={order}
          aria-label={t('list.sortedBy', { order })}
          onPress={onSort}
        />
      )}
      <RefreshButton />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingLeft: Spacing.md,
    paddingRight: Spacing.xs,
  },
  words: { flex: 1 },
});
