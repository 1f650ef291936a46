import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import type { Status } from '@shared/schema/deficiency';

import { Badge } from './Badge';
import type { IconName } from './Icon';

const LOOKS: Record<Status, { tone: Tone; icon: IconName }> = {
  open: { tone: 'primary', icon: 'circle' },
  repair_scheduled: { tone: 'medium', icon: 'calendar' },
  repaired: { tone: 'low', icon: 'check' },
  dismissed: { tone: 'neutral', icon: 'slash' },
};

export function StatusBadge({ status }: { status: Status }): ReactElement {
  const { t } = useI18n();
  return <Badge {...LOOKS[status]} label={t(`common.status.${status}`)} />;
}
