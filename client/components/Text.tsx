import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import {
  Colors,
  Typography,
  type ColorName,
  type Palette,
  type TextVariant,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...rest }: Props): ReactElement {
  const { scheme } = useTheme();
  return <NativeText {...rest} style={[styles[variant], INKS[scheme][color], style]} />;
}

function inksOf(palette: Palette): Record<string, TextStyle> {
  const inks = Object.entries(palette).map(([name, color]) => [name, { color }]);
  return StyleSheet.create(Object.fromEntries(inks));
}

/** In a browser a sheet's style is a class made once, while an inline one is converted per render. */
export const INKS = { light: inksOf(Colors.light), dark: inksOf(Colors.dark) };

const styles = StyleSheet.create(Typography);
