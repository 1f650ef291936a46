import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import type { CheckResult } from '@shared/schema/inspection';

export type BayState = CheckResult | 'unchecked';

export const CHECK_LOOKS: Record<BayState, { tone: Tone; icon: IconName }> = {
  ok: { tone: 'low', icon: 'check-circle' },
  deficient: { tone: 'high', icon: 'alert-circle' },
  skipped: { tone: 'medium', icon: 'skip-forward' },
  unchecked: { tone: 'neutral', icon: 'circle' },
};

/** How many bays are in one state. */
export function CheckBadge({ state, count }: { state: BayState; count: number }): ReactElement {
  const { t } = useI18n();
  const { tone, icon } = CHECK_LOOKS[state];
  return (
    <Badge
      icon={icon}
      tone={count > 0 ? tone : 'neutral'}
      label={t(`inspections.counted.${state}`, { count })}
    />
  );
}
