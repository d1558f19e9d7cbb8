import type { TextStyle } from 'react-native';

export const typography = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '900', letterSpacing: -1 },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '900', letterSpacing: -0.6 },
  month: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.6 },
  value: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 22, lineHeight: 27, fontWeight: '700', letterSpacing: -0.4 },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  input: { fontSize: 17, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  label: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  eyebrow: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 2.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** Large text stops here: doubled, one word of a headline would not fit a small phone. */
export const LARGEST_FONT = 40;
/** How far text grows where its box cannot. */
export const CAPPED_SCALE = 1.3;
