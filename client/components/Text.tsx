import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { Typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...rest }: Props): ReactElement {
  const { colors } = useTheme();
  return <NativeText {...rest} style={[styles[variant], { color: colors[color] }, style]} />;
}

const styles = StyleSheet.create(Typography);
