import { memo, type ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { PRIORITY_ICONS } from '@/components/PriorityBadge';
import type { Tone } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import type { MessageKey } from '@/i18n';
import { chipToggled, selectListView } from '@/store/filters';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Facet, FacetCounts } from '@shared/rules/findingFilter';
import { COMPONENT_TYPES, PRIORITIES } from '@shared/schema/deficiency';

type FixedFacet = Extract<Facet, 'priorities' | 'components'>;

interface Option {
  value: string;
  label: MessageKey;
  icon?: IconName;
  tone?: Tone;
}

const OPTIONS: Record<FixedFacet, Option[]> = {
  priorities: PRIORITIES.map((value) => ({
    value,
    label: `common.priority.${value}`,
    icon: PRIORITY_ICONS[value],
    tone: value,
  })),
  components: COMPONENT_TYPES.map((value) => ({ value, label: `common.component.${value}` })),
};

interface ChipProps {
  siteId: string;
  facet: FixedFacet;
  option: Option;
  count: number | undefined;
}

const FacetChip = memo(function FacetChip({ siteId, facet, option, count }: ChipProps) {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { value, label, icon, tone } = option;
  const selected = useAppSelector((state) =>
    selectListView(state, siteId)[facet].some((on) => on === value),
  );
  return (
    <Chip
      label={t(label)}
      icon={icon}
      iconTone={tone}
      count={count}
      selected={selected}
      onPress={() => dispatch(chipToggled({ siteId, facet, value }))}
    />
  );
});

interface Props {
  siteId: string;
  facet: FixedFacet;
  counts: FacetCounts;
}

/** Every chip of one group. The parent lays them out. */
export function FacetChips({ siteId, facet, counts }: Props): ReactElement[] {
  const group: Record<string, number> = counts[facet];
  return OPTIONS[facet].map((option) => (
    <FacetChip
      key={option.value}
      siteId={siteId}
      facet={facet}
      option={option}
      count={group[option.value]}
    />
  ));
}
