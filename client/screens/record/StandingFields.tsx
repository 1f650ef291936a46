import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { PickerField } from '@/components/PickerField';
import { TextField } from '@/components/TextField';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useNextStatuses } from '@/screens/deficiency/useNextStatuses';
import { isClosed } from '@shared/rules/lifecycle';
import { PRIORITIES, type Deficiency } from '@shared/schema/deficiency';
import { LIMITS } from '@shared/schema/limits';

import { useOpenForm } from './FormContext';
import { usePriorityWording } from './usePriorityWording';

const IN_ORDER_OF_WORK = ['open', 'repair_scheduled', 'repaired', 'dismissed'] as const;

interface Props {
  finding: Deficiency;
}

export function StatusFields({ finding }: Props): ReactElement {
  const { t } = useI18n();
  const { entries, errors, edit } = useOpenForm();
  const next = useNextStatuses(finding.status);
  const label = t('record.field.status');
  // The user's own choice stays in sight when someone else closes the finding meanwhile.
  const offered = [finding.status, entries.status, ...(isClosed(finding.status) ? [] : next)];
  const options = IN_ORDER_OF_WORK.filter((status) => offered.includes(status));
  if (options.length === 1) {
    return (
      <Notice
        kind="info"
        title={t(`common.status.${finding.status}`)}
        message={t('record.closed')}
      />
    );
  }

  return (
    <>
      <Field label={label}>
        <View role="radiogroup" aria-label={label} style={styles.chips}>
          {options.map((status) => (
            <Chip
              large
              key={status}
              role="radio"
              label={t(`common.status.${status}`)}
              selected={status === entries.status}
              onPress={() => edit({ status: status === finding.status ? undefined : status })}
            />
          ))}
        </View>
      </Field>
      {entries.status === 'dismissed' && (
        <TextField
          multiline
          label={t('record.field.dismissReason')}
          limit={LIMITS.reason.max}
          value={entries.dismissReason}
          error={errors.dismissReason}
          onChangeText={(dismissReason) => edit({ dismissReason })}
        />
      )}
    </>
  );
}

/** A picker, so that a stray touch cannot change the priority of a saved finding. */
export function PriorityPicker({ finding }: Props): ReactElement | null {
  const { t } = useI18n();
  const { entries, edit } = useOpenForm();
  const { meaningOf, hint } = usePriorityWording();
  if (isClosed(finding.status) && entries.priority === finding.priority) return null;
  return (
    <PickerField
      label={t('record.field.priority')}
      hint={hint}
      options={PRIORITIES.map((value) => ({
        value,
        label: `${t(`common.priority.${value}`)} · ${meaningOf(value)}`,
      }))}
      value={entries.priority}
      onChange={(priority) =>
        edit({ priority: priority === finding.priority ? undefined : priority })
      }
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
});
