import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { viewChanged } from '@/store/filters';
import { useAppDispatch } from '@/store/hooks';
import { SORTS } from '@shared/rules/findingList';

import { FacetChips } from './FacetChips';
import { RowChips } from './RowChips';
import type { Listing } from './useListing';

const SECTIONS = ['sort', 'priorities', 'components', 'statuses', 'flags', 'rows'] as const;
type Section = (typeof SECTIONS)[number];
export type FilterTopic = Section | 'all';

interface Props {
  listing: Listing;
  topic: FilterTopic;
  onClose: () => void;
}

/** Every choice takes effect at once, and the button says how many findings are left. */
export function FilterDialog({ listing, topic, onClose }: Props): ReactElement {
  const { siteId, view, counts, matches } = listing;
  const { t } = useI18n();
  const dispatch = useAppDispatch();

  function controlsOf(section: Section): ReactElement {
    if (section === 'rows') return <RowChips listing={listing} />;
    if (section !== 'sort')
      return <FacetChips wraps siteId={siteId} facet={section} counts={counts} />;
    return (
      <Segmented
        label={t('list.section.sort')}
        options={SORTS.map((value) => ({ value, label: t(`list.sort.${value}`) }))}
        value={view.sort}
        onChange={(sort) => {
          dispatch(viewChanged({ siteId, sort }));
          if (topic === 'sort') onClose();
        }}
      />
    );
  }

  return (
    <Dialog
      title={t(`list.section.${topic}`)}
      onClose={onClose}
      actions={<Button label={t('list.show', { count: matches.length })} onPress={onClose} />}
    >
      {topic === 'all'
        ? SECTIONS.map((section) => (
            <View key={section} style={styles.section}>
              <Text variant="detailStrong" color="textSecondary">
                {t(`list.section.${section}`)}
              </Text>
              {controlsOf(section)}
            </View>
          ))
        : controlsOf(topic)}
    </Dialog>
  );
}

const styles = StyleSheet.create({ section: { gap: Spacing.xs } });
