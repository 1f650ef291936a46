import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Fonts, Spacing, Typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { cleanText, countCharacters } from '@shared/rules/text';

import { Field, fieldBox, type FieldProps } from './Field';
import { Text } from './Text';

interface Props extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  /** Shows a counter. Longer text is never cut, so nothing pasted is lost. */
  limit?: number;
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  limit,
  unit,
  ...input
}: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const counter = limit !== undefined && <Counter text={input.value} limit={limit} />;
  return (
    <Field label={label} hint={hint} error={error} style={style} accessory={counter}>
      <View style={fieldBox(colors, error, isFocused)}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { color: colors.text }]}
        />
        {unit !== undefined && (
          <Text color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
    </Field>
  );
}

function Counter({ text, limit }: { text: string; limit: number }): ReactElement {
  const length = countCharacters(cleanText(text));
  return (
    <Text
      variant="label"
      color={length > limit ? 'highText' : 'textSecondary'}
    >{`${length} / ${limit}`}</Text>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: Spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: Fonts.regular,
    fontSize: Typography.body.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  unit: { paddingHorizontal: Spacing.md },
});
