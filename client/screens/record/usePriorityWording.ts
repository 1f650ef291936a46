import { useI18n } from '@/hooks/useI18n';
import { selectMediumDueDays } from '@/store/finding';
import { useAppSelector } from '@/store/hooks';
import { FRAME_COMPONENTS } from '@shared/rules/blocking';
import { sideSteps } from '@shared/rules/position';
import type { Priority } from '@shared/schema/deficiency';

import { useOpenForm } from './FormContext';

interface PriorityWording {
  meaningOf: (priority: Priority) => string;
  /** Set while a High on a frame cannot block the neighbouring bay, for want of a side. */
  hint?: string;
}

export function usePriorityWording(): PriorityWording {
  const { t } = useI18n();
  const { row, entries } = useOpenForm();
  const days = useAppSelector((state) => selectMediumDueDays(state, row.siteId));
  const lacksSide =
    entries.priority === 'high' &&
    FRAME_COMPONENTS.some((type) => type === entries.componentType) &&
    sideSteps(entries.componentPosition).length === 0;
  return {
    meaningOf: (priority) => t(`common.priorityMeaning.${priority}`, { days }),
    hint: lacksSide ? t('record.chooseSide') : undefined,
  };
}
