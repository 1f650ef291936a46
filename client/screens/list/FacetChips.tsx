import { memo, type ComponentProps, type ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { useI18n } from '@/hooks/useI18n';
import { chipToggled, selectListView } from '@/store/filters';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Facet, FacetCounts } from '@shared/rules/findingFilter';

import { ChipGroup } from './ChipGroup';
import { FACET_OPTIONS, type FixedFacet } from './facetOptions';

interface ChipProps extends Pick<
  ComponentProps<typeof Chip>,
  'label' | 'count' | 'icon' | 'iconTone'
> {
  siteId: string;
  facet: Facet;
  value: string;
}

export const FacetChip = memo(function FacetChip({
  siteId,
  facet,
  value,
  ...look
}: ChipProps): ReactElement {
  const dispatch = useAppDispatch();
  const selected = useAppSelector((state) =>
    selectListView(state, siteId)[facet].some((on) => on === value),
  );
  return (
    <Chip
      {...look}
      selected={selected}
      onPress={() => dispatch(chipToggled({ siteId, facet, value }))}
    />
  );
});

interface Props {
  siteId: string;
  facet: FixedFacet;
  counts: FacetCounts;
  wraps?: boolean;
}

export function FacetChips({ siteId, facet, counts, wraps }: Props): ReactElement {
  const { t } = useI18n();
  const group: Record<string, number> = counts[facet];
  return (
    <ChipGroup facet={facet} wraps={wraps}>
      {FACET_OPTIONS[facet].map((option) => (
        <FacetChip
          key={option.value}
          {...option}
          siteId={siteId}
          facet={facet}
          label={t(option.label)}
          count={group[option.value]}
        />
      ))}
    </ChipGroup>
  );
}
