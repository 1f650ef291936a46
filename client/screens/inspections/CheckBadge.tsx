import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import type { CheckResult } from '@shared/schema/inspection';

export type BayState = CheckResult | 'unchecked';

const LOOKS: Record<BayState, { tone: Tone; icon: IconName }> = {
  ok: { tone: 'low', icon: 'check-circle' },
  deficient: { tone: 'high', icon: 'alert-circle' },
  skipped: { tone: 'medium', icon: 'skip-forward' },
  unchecked: { tone: 'neutral', icon: 'circle' },
};

interface Props {
  state: BayState;
  /** Given, the badge says how many bays are in this state. */
  count?: number;
}

export function CheckBadge({ state, count }: Props): ReactElement {
  const { t } = useI18n();
  if (count === undefined) {
    return <Badge solid {...LOOKS[state]} label={t(`inspections.result.${state}`)} />;
  }
  return <Badge {...LOOKS[state]} label={t(`inspections.counted.${state}`, { count })} />;
}
