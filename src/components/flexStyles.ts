import { StyleSheet } from 'react-native';
import { stylesFor } from '../theme/stylesFor';
import { space } from '../theme/tokens';

export const rowGaps = stylesFor(space, rowGap => ({ rowGap }));
export const columnGaps = stylesFor(space, columnGap => ({ columnGap }));

export const aligned = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

export const justified = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  'flex-end': { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
  'space-evenly': { justifyContent: 'space-evenly' },
});

export const flow = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  /** For an animated drawing, or a browser would lay the page out again in each of its frames. */
  apart: { position: 'absolute', top: 0, left: 0 },
});
