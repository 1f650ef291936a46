import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { toast } from '@/components/Toast';
import { Spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { readText } from '@/i18n/readInput';
import { completeAssessment } from '@/store/inspections';
import type { BayCounts } from '@shared/rules/assessment';
import type { Inspection } from '@shared/schema/inspection';
import { LIMITS } from '@shared/schema/limits';

import { CheckProgress } from './CheckProgress';

interface Props {
  inspection: Inspection;
  counts: BayCounts;
}

/** A draft's progress, and the way to complete it. */
export function CompleteBar({ inspection, counts }: Props): ReactElement {
  const { t } = useI18n();
  const { run, busy, error } = useAction();
  const [step, setStep] = useState<'closed' | 'asking' | 'tried'>('closed');
  // Kept outside the dialog, so that going back to check one more bay loses no text.
  const [typed, setTyped] = useState('');

  const skips = counts.unchecked > 0;
  const reason = readText(t, typed, LIMITS.reason);
  const fault = typed.trim() === '' ? t('inspections.skipReasonRequired') : reason.error;

  const handleComplete = (): void => {
    setStep('tried');
    if (skips && fault) return;
    void run(completeAssessment(inspection, (skips && reason.value) || null), () =>
      toast.success(t('inspections.completedToast')),
    );
  };

  return (
    <View style={styles.bar}>
      <CheckProgress {...counts} style={styles.progress} />
      <Button
        variant={skips ? 'outline' : 'primary'}
        icon="flag"
        label={t('inspections.complete')}
        onPress={() => setStep('asking')}
      />
      <ConfirmDialog
        visible={step !== 'closed'}
        icon="flag"
        title={t('inspections.completeTitle')}
        message={t('inspections.completeMessage')}
        confirmLabel={t('inspections.completeConfirm')}
        busy={busy}
        error={error}
        onConfirm={handleComplete}
        onClose={() => setStep('closed')}
      >
        {skips && (
          <>
            <Notice
              kind="warning"
              message={t('inspections.willSkip', { count: counts.unchecked })}
            />
            <TextField
              multiline
              label={t('inspections.skipReason')}
              limit={LIMITS.reason.max}
              value={typed}
              error={step === 'tried' ? fault : null}
              onChangeText={setTyped}
            />
          </>
        )}
      </ConfirmDialog>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  progress: { flex: 1 },
});
