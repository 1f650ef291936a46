import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { VirtualList } from '@/components/VirtualList';
import { Spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { useNow } from '@/hooks/useNow';
import { UpdateNotice } from '@/screens/browser/UpdateNotice';
import { useAppSelector } from '@/store/hooks';
import { selectCan } from '@/store/selectors';
import { refreshNow } from '@/store/syncCenter';
import type { SiteEntry } from '@/types/engine';
import { foldText } from '@shared/rules/text';

import { SiteCard } from './SiteCard';
import { SiteTotals } from './SiteTotals';

const MIN_CARD_WIDTH = 370;
const SEARCH_FROM_SITES = 7;

interface Props {
  sites: SiteEntry[];
  onNewSite?: () => void;
}

export function SiteGrid({ sites, onNewSite }: Props): ReactElement {
  const { t } = useI18n();
  const { width, fontScale } = useWindowDimensions();
  const now = useNow();
  const refresh = useAction();
  const seesAllSites = useAppSelector((state) => selectCan(state, 'seeAllSites'));
  const [search, setSearch] = useState('');
  const wanted = foldText(search.trim());
  const shown = sites.filter(({ card }) => foldText(`${card.name} ${card.city}`).includes(wanted));

  const header = (
    <View style={styles.header}>
      <UpdateNotice />
      {seesAllSites && sites.length > 1 && <SiteTotals sites={sites} />}
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text role="heading" variant="section">
            {t('sites.count', { count: sites.length })}
          </Text>
          {sites.length > 1 && (
            <Text variant="detail" color="textSecondary">
              {t('sites.worstFirst')}
            </Text>
          )}
        </View>
        {onNewSite && <Button compact icon="plus" label={t('sites.newSite')} onPress={onNewSite} />}
      </View>
      {(sites.length >= SEARCH_FROM_SITES || search !== '') && (
        <SearchField label={t('sites.search')} value={search} onChangeText={setSearch} />
      )}
    </View>
  );

  return (
    <VirtualList
      data={shown}
      numColumns={Math.max(1, Math.floor(width / (MIN_CARD_WIDTH * fontScale)))}
      keyExtractor={({ card }) => card.id}
      // The key keeps a recycled cell from showing another site's error or question.
      renderItem={({ item }) => <SiteCard key={item.card.id} entry={item} now={now} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="search" title={t('sites.noMatch')} />}
      refreshing={refresh.busy}
      onRefresh={() => refresh.run(refreshNow())}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: Spacing.sm },
  header: { gap: Spacing.lg, padding: Spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  titles: { flex: 1 },
});
