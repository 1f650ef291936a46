import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { PRIORITY_ICONS } from '@/components/PriorityBadge';
import { useI18n } from '@/hooks/useI18n';
import { highAcknowledged } from '@/store/highPrompt';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { HighAdvice } from './HighAdvice';
import { useFinding } from './useFinding';

/** Mounted once, above every screen. It shows whenever a High has just been saved. */
export function HighPrompt(): ReactElement | null {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const found = useFinding(useAppSelector((state) => state.highPrompt));
  if (!found) return null;

  const handleClose = (): void => void dispatch(highAcknowledged());
  return (
    <Dialog
      title={t('deficiency.high.title')}
      icon={PRIORITY_ICONS.high}
      tone="high"
      onClose={handleClose}
      actions={<Button label={t('deficiency.high.understood')} onPress={handleClose} />}
    >
      <HighAdvice confirmsArrival {...found} />
    </Dialog>
  );
}
