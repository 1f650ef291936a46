import type { ReactElement } from 'react';

import { useI18n } from '@/hooks/useI18n';
import type { Priority } from '@shared/schema/deficiency';

import { Badge } from './Badge';
import type { IconName } from './Icon';

/** Amber and green look alike to many people, so each priority has a shape too. */
export const PRIORITY_ICONS: Record<Priority, IconName> = {
  high: 'alert-octagon',
  medium: 'alert-triangle',
  low: 'eye',
};

export function PriorityBadge({ priority }: { priority: Priority }): ReactElement {
  const { t } = useI18n();
  return (
    <Badge
      solid
      tone={priority}
      icon={PRIORITY_ICONS[priority]}
      label={t(`common.priority.${priority}`)}
    />
  );
}
