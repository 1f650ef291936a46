import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { Fonts, Sizes, Spacing, Typography } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';

import { fieldBox } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The placeholder, and what a screen reader says. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...input }: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const { t } = useI18n();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldBox(colors, null, isFocused), style]}>
      <View style={styles.icon}>
        <Icon name="search" color="textSecondary" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
      {input.value !== '' && (
        <IconButton
          icon="x"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', left: Spacing.md, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: Sizes.target,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: Fonts.regular,
    fontSize: Typography.body.fontSize,
  },
});
