import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { toast } from '@/components/Toast';
import { useI18n } from '@/hooks/useI18n';
import { selectCurrentForm, type FindingForm } from '@/store/findingForms';
import { useAppSelector } from '@/store/hooks';

/** Calls `onFinished` once `form` is saved or discarded. Unmounting earlier shows a draft notice. */
export function useFormExit(form: FindingForm, onFinished: () => void): void {
  const { t } = useI18n();
  const phase = useAppSelector((state) => selectCurrentForm(state, form).phase);

  const shouldExit = useIsFocused() && phase === 'finished';
  const handleFinished = useEffectEvent(onFinished);
  useEffect(() => {
    if (shouldExit) handleFinished();
  }, [shouldExit]);

  const handleUnmount = useEffectEvent(() => {
    if (phase === 'editing') toast.info(t('record.draft.kept'));
  });
  useEffect(() => () => handleUnmount(), []);
}
