import { describe, expect, test } from 'vitest';

import { Colors, Tones } from '@/constants/theme';

function luminance(hex) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const tones = Object.values(Tones);
const inks = ['text', ...tones.map(({ text }) => text)];
const PAIRS = [
  ...['page', 'card', 'inset', 'primaryTint'].flatMap((ground) => inks.map((ink) => [ink, ground])),
  ...tones.flatMap(({ fill, onFill, tint, text }) => [
    [onFill, fill],
    [text, tint],
    ['text', tint],
    ['textSecondary', tint],
  ]),
  ['onBand', 'band'],
  ['onBand', 'bandInset'],
  ['onOffline', 'offline'],
];

describe.each(Object.entries(Colors))('the %s palette', (_, palette) => {
  test('gives all text a contrast of at least 4.5', () => {
    expect(PAIRS.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual(
      [],
    );
  });
});
