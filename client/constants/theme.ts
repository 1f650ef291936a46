import type { TextStyle, ViewStyle } from 'react-native';

const light = {
  page: '#F7F8FA',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  text: '#0F172A',
  textSecondary: '#5B6A80',
  hairline: '#E2E8F0',
  fieldBorder: '#8091AA',
  primary: '#0078D4',
  onPrimary: '#FFFFFF',
  primaryText: '#0066B8',
  primaryTint: '#E5F1FB',
  band: '#0066B8',
  bandInset: '#00508F',
  onBand: '#FFFFFF',
  high: '#D60B00',
  onHigh: '#FFFFFF',
  highText: '#C00A00',
  highTint: '#FDECEA',
  medium: '#F59E0B',
  onMedium: '#0F172A',
  mediumText: '#8A4B00',
  mediumTint: '#FEF3DC',
  low: '#22D69A',
  onLow: '#0F172A',
  lowText: '#066B4B',
  lowTint: '#DFF8EF',
  none: '#CBD5E1',
  offline: '#FF8000',
  onOffline: '#0F172A',
  scrim: 'rgba(2, 6, 23, 0.6)',
  viewfinder: '#000000',
  onViewfinder: '#FFFFFF',
  rackFrame: '#2563A8',
  rackFrameFar: '#A9C3E0',
  rackBeam: '#E2703A',
  rackBeamEdge: '#B9521F',
  rackSteel: '#8796AB',
  palletWood: '#B8935F',
  carton: '#EBDCC3',
  cartonEdge: '#D6C09B',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#0F172A',
  card: '#1E293B',
  inset: '#334155',
  text: '#F8FAFC',
  textSecondary: '#A9B5C6',
  hairline: '#334155',
  fieldBorder: '#64748B',
  primary: '#0078D4',
  onPrimary: '#FFFFFF',
  primaryText: '#6CB6FF',
  primaryTint: '#14365A',
  band: '#1E293B',
  bandInset: '#334155',
  onBand: '#FFFFFF',
  high: '#FF665C',
  onHigh: '#0F172A',
  highText: '#FF9A93',
  highTint: '#47242C',
  medium: '#FF9F0A',
  onMedium: '#0F172A',
  mediumText: '#FFBD57',
  mediumTint: '#43341F',
  low: '#22D69A',
  onLow: '#0F172A',
  lowText: '#4FE3B1',
  lowTint: '#143F3C',
  none: '#475569',
  offline: '#FF9500',
  onOffline: '#0F172A',
  scrim: 'rgba(2, 6, 23, 0.72)',
  viewfinder: '#000000',
  onViewfinder: '#FFFFFF',
  rackFrame: '#4A8AD4',
  rackFrameFar: '#34547E',
  rackBeam: '#D06A38',
  rackBeamEdge: '#9C461B',
  rackSteel: '#8796AB',
  palletWood: '#94774E',
  carton: '#5E574C',
  cartonEdge: '#7A6F5D',
};

export const Colors = { light, dark };
export type Scheme = keyof typeof Colors;

/** A solid fill with its label, and a soft tint with its text. Each pair passes WCAG AA. */
export const Tones = {
  neutral: { fill: 'none', onFill: 'text', tint: 'inset', text: 'textSecondary' },
  primary: { fill: 'primary', onFill: 'onPrimary', tint: 'primaryTint', text: 'primaryText' },
  high: { fill: 'high', onFill: 'onHigh', tint: 'highTint', text: 'highText' },
  medium: { fill: 'medium', onFill: 'onMedium', tint: 'mediumTint', text: 'mediumText' },
  low: { fill: 'low', onFill: 'onLow', tint: 'lowTint', text: 'lowText' },
} as const satisfies Record<string, Record<'fill' | 'onFill' | 'tint' | 'text', ColorName>>;
export type Tone = keyof typeof Tones;

export const Spacing = { xs: 6, sm: 10, md: 14, lg: 20, xl: 26, xxl: 32 } as const;

export const Radius = { card: 18, row: 14, field: 10, pill: 999 } as const;

export const Sizes = {
  target: 48,
  gloveTarget: 56,
  field: 56,
  button: 58,
  band: 76,
  strip: 40,
  stripe: 4,
  dialogWidth: 520,
  columnWidth: 720,
} as const;

export const Breakpoints = { tablet: 600, wide: 1000 } as const;

export const Fonts = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
} as const;

export const Typography = {
  title: { fontFamily: Fonts.bold, fontSize: 28, lineHeight: 36 },
  section: { fontFamily: Fonts.semiBold, fontSize: 20, lineHeight: 27 },
  cardTitle: { fontFamily: Fonts.semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: Fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: Fonts.regular, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: Fonts.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: Fonts.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: Fonts.bold, fontSize: 12, lineHeight: 17 },
  number: { fontFamily: Fonts.bold, fontSize: 28, lineHeight: 34 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof Typography;

export const Shadows = {
  card: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 8px 24px rgba(2, 6, 23, 0.24)' },
} as const satisfies Record<string, ViewStyle>;
