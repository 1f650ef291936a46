import type { IconName } from '@/components/Icon';
import { PRIORITY_ICONS } from '@/components/PriorityBadge';
import type { Tone } from '@/constants/theme';
import type { MessageKey } from '@/i18n';
import type { Facet } from '@shared/rules/findingFilter';
import { COMPONENT_TYPES, PRIORITIES, type Status } from '@shared/schema/deficiency';

/** The groups whose chips are the same in every site. */
export type FixedFacet = Exclude<Facet, 'rows'>;

interface Option {
  value: string;
  label: MessageKey;
  icon?: IconName;
  iconTone?: Tone;
}

const STATUSES_IN_LIFE_ORDER: Status[] = ['open', 'repair_scheduled', 'repaired', 'dismissed'];

export const FACET_OPTIONS: Record<FixedFacet, Option[]> = {
  priorities: PRIORITIES.map((value) => ({
    value,
    label: `common.priority.${value}`,
    icon: PRIORITY_ICONS[value],
    iconTone: value,
  })),
  components: COMPONENT_TYPES.map((value) => ({ value, label: `common.component.${value}` })),
  statuses: STATUSES_IN_LIFE_ORDER.map((value) => ({ value, label: `common.status.${value}` })),
  flags: [
    { value: 'overdue', label: 'deficiency.overdue', icon: 'clock' },
    { value: 'needsReview', label: 'deficiency.needsReview', icon: 'flag' },
    { value: 'unsynced', label: 'deficiency.notSynced', icon: 'upload-cloud' },
  ],
};
