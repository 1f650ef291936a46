import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { Breakpoints, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { viewChanged } from '@/store/filters';
import { useAppDispatch } from '@/store/hooks';
import { changedFacets } from '@shared/rules/findingFilter';

import { ChipStrip } from './ChipStrip';
import { FacetChips } from './FacetChips';
import type { FixedFacet } from './facetOptions';
import type { FilterTopic } from './FilterDialog';
import type { Listing } from './useListing';

const MAX_SEARCH_LENGTH = 100;
/** From here on, the priority chips fit beside the search. */
const ROOMY_WIDTH = 760;

interface Props {
  listing: Listing;
  onOpen: (topic: FilterTopic) => void;
}

/** A tablet gives the chips three lines. A phone, either way up, gives them one. */
export function FilterBar({ listing: { siteId, view, counts }, onOpen }: Props): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { width, height, fontScale } = useWindowDimensions();
  const isRoomy = width >= ROOMY_WIDTH * fontScale && height >= Breakpoints.tablet;

  const chips = (facet: FixedFacet): ReactElement => (
    <FacetChips siteId={siteId} facet={facet} counts={counts} />
  );
  const lesserChips = (
    <>
      <Chip
        icon="map-pin"
        label={t('list.section.rows')}
        count={view.rows.length || undefined}
        onPress={() => onOpen('rows')}
        style={
          view.rows.length > 0 && {
            backgroundColor: colors.primaryTint,
            borderColor: colors.primary,
          }
        }
      />
      {chips('statuses')}
      {chips('flags')}
    </>
  );

  return (
    <View style={[styles.bar, { borderColor: colors.hairline }]}>
      <View style={styles.searchLine}>
        <SearchField
          label={t('list.search')}
          value={view.search}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={(search) => dispatch(viewChanged({ siteId, search }))}
          style={styles.search}
        />
        {isRoomy && chips('priorities')}
        <IconButton
          large
          icon="sliders"
          variant={changedFacets(view).length > 0 ? 'primary' : 'tinted'}
          label={t('list.section.all')}
          onPress={() => onOpen('all')}
        />
      </View>
      <ChipStrip>
        {!isRoomy && chips('priorities')}
        {chips('components')}
        {!isRoomy && lesserChips}
      </ChipStrip>
      {isRoomy && <ChipStrip>{lesserChips}</ChipStrip>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: Spacing.xs, paddingVertical: Spacing.sm, borderBottomWidth: 1 },
  searchLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
  },
  search: { flex: 1 },
});
