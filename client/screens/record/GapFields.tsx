import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/Field';
import { Segmented } from '@/components/Segmented';
import { TextField } from '@/components/TextField';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { BENDS, GAP_MM, gapLimitMm } from '@shared/rules/damage';

import { useOpenForm } from './FormContext';

export function GapFields(): ReactElement | null {
  const { t } = useI18n();
  const { entries, errors, suggestedPriority, edit } = useOpenForm();
  const limitMm = gapLimitMm(entries.componentType, entries.bend);
  if (limitMm === null) return null;

  const hints = [t('record.gapHint', { limitMm })];
  if (suggestedPriority)
    hints.push(t('record.gapSuggests', { priority: t(`common.priority.${suggestedPriority}`) }));

  return (
    <View style={styles.fields}>
      <TextField
        label={t('record.field.gap')}
        hint={hints.join(' ')}
        unit={GAP_MM.unit}
        inputMode="decimal"
        value={entries.gap}
        error={errors.gap}
        onChangeText={(gap) => edit({ gap })}
        style={styles.field}
      />
      {entries.componentType === 'upright' && (
        <Field label={t('record.field.bend')} style={styles.field}>
          <Segmented
            label={t('record.field.bend')}
            options={BENDS.map((value) => ({ value, label: t(`record.bend.${value}`) }))}
            value={entries.bend}
            onChange={(bend) => edit({ bend })}
          />
        </Field>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md },
  field: { flexGrow: 1, flexBasis: 260 },
});
