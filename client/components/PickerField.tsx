import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Fonts, Radius, Sizes, Spacing, Typography } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';

import { Field, fieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  /** Null shows "Choose…". */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();
  const [wheelShown, setWheelShown] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const box = fieldBox(colors, field.error);

  // A browser hands every value back as a string.
  const handleChange = (picked: string): void => {
    const option = options.find((candidate) => String(candidate.value) === picked);
    if (option) onChange(option.value);
  };

  const picker = (
    <Picker
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={String(chosen?.value ?? '')}
      onValueChange={handleChange}
      dropdownIconColor={colors.textSecondary}
      itemStyle={{ color: colors.text, fontFamily: Fonts.regular }}
      style={
        Platform.OS !== 'ios' && [styles.menu, { color: colors.text, backgroundColor: colors.card }]
      }
    >
      {!chosen && <Picker.Item value="" label={t('common.choose')} />}
      {options.map((option) => (
        <Picker.Item key={option.value} value={String(option.value)} label={option.label} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <Field {...field}>
        <View style={box}>{picker}</View>
      </Field>
    );
  }

  // On iOS the picker is a tall wheel, so it stays folded until the field is tapped.
  const shownLabel = chosen?.label ?? t('common.choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={shownLabel}
        aria-expanded={wheelShown}
        onPress={() => setWheelShown(!wheelShown)}
        style={[box, styles.folded]}
      >
        <Text color={chosen ? 'text' : 'textSecondary'} style={styles.value}>
          {shownLabel}
        </Text>
        <Icon name={wheelShown ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {wheelShown && picker}
    </Field>
  );
}

const styles = StyleSheet.create({
  menu: {
    flex: 1,
    minWidth: 0,
    minHeight: Sizes.field - 2,
    marginRight: Spacing.sm,
    paddingHorizontal: Spacing.sm,
    borderWidth: 0,
    borderRadius: Radius.field,
    fontFamily: Fonts.regular,
    fontSize: Typography.body.fontSize,
  },
  folded: { paddingHorizontal: Spacing.md },
  value: { flex: 1 },
});
