import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TwoPane } from '@/components/TwoPane';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { SiteScreen } from '@/navigation/SiteScreen';
import { FindingDetail } from '@/screens/deficiency/FindingDetail';
import type { RootNavigation } from '@/types/routes';
import type { Finding } from '@shared/rules/siteData';

import { FilterBar } from './FilterBar';
import { FilterDialog, type FilterTopic } from './FilterDialog';
import { FindingList } from './FindingList';
import { ListSummary } from './ListSummary';
import { NoFindings } from './NoFindings';
import { RecordButton } from './RecordButton';
import { useListing } from './useListing';
import { useSelection } from './useSelection';

const Detail = memo(FindingDetail);

export function DeficiencyListScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <SiteScreen title={t('navigation.screen.Deficiencies')} actions={<RecordButton />}>
      <FilteredFindings />
    </SiteScreen>
  );
}

function FilteredFindings(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isWide = useBreakpoint() === 'wide';
  const listing = useListing();
  const { siteId, matches } = listing;
  const [topic, setTopic] = useState<FilterTopic | null>(null);
  const [selectedId, select] = useSelection(listing);
  // The list is painted first, and the finding beside it follows.
  const detailId = useDeferredValue(selectedId ?? null, null);

  const handlePress = useCallback(
    ({ id }: Finding) =>
      isWide ? select(id) : navigation.navigate('Deficiency', { siteId, deficiencyId: id }),
    [isWide, select, navigation, siteId],
  );

  const results = (
    <>
      <ListSummary listing={listing} onSort={() => setTopic('sort')} />
      {matches.length > 0 ? (
        <FindingList
          listing={listing}
          selectedId={isWide ? selectedId : undefined}
          onPress={handlePress}
        />
      ) : (
        <NoFindings listing={listing} />
      )}
    </>
  );
  const detail = detailId && (
    <View style={[styles.detail, detailId !== selectedId && styles.outgoing]}>
      <Detail key={detailId} siteId={siteId} deficiencyId={detailId} />
    </View>
  );

  return (
    <>
      <FilterBar listing={listing} onOpen={setTopic} />
      {selectedId ? <TwoPane left={results} right={detail} leftShare={0.48} /> : results}
      {topic && <FilterDialog listing={listing} topic={topic} onClose={() => setTopic(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1 },
  // A quick tap that is meant for the next finding must not change this one.
  outgoing: { pointerEvents: 'none' },
});
