import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { usualDamage, type Damage } from '@shared/rules/damage';

import { useOpenForm } from './FormContext';

export function DamageChips(): ReactElement | null {
  const { t } = useI18n();
  const { form, entries, errors, edit } = useOpenForm();
  const { componentType, damages } = entries;
  if (!componentType) return null;

  const handleToggle = (damage: Damage): void => {
    const { description, recommendedAction } = form.values.edits;
    edit({
      damages: damages.includes(damage)
        ? damages.filter((other) => other !== damage)
        : [...damages, damage],
      // A text that the user emptied follows the chips again.
      description: description || undefined,
      recommendedAction: recommendedAction || undefined,
    });
  };

  const isUndescribed = !!errors.description && entries.description === '';
  return (
    <Field
      label={t('record.field.damages')}
      error={isUndescribed ? t('record.chooseDamage') : null}
    >
      <View style={styles.chips}>
        {usualDamage(componentType).map((damage) => (
          <Chip
            large
            key={damage}
            label={t(`damage.kind.${damage}`)}
            selected={damages.includes(damage)}
            onPress={() => handleToggle(damage)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
});
