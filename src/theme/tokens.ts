export const colors = {
  page: '#151718',
  card: '#1E2024',
  raised: '#24272C',
  track: '#33373D',
  border: 'rgba(255,255,255,0.05)',
  borderStrong: 'rgba(255,255,255,0.14)',
  fieldBorder: 'rgba(255,255,255,0.35)',
  scrim: '#000000',

  text: '#FFFFFF',
  soft: '#BDC3CB',
  secondary: '#8E9298',
  onMint: '#1A1A1A',

  mint: '#8DC28A',
  darkMint: '#1A3326',
  danger: '#DE6965',
  warning: '#F0B830',

  energy: '#BDC3CB',
  carbs: '#F0B830',
  protein: '#8DC28A',
  fat: '#E8845C',
  water: '#5494BB',
  berry: '#EC8598',
  plum: '#B79BE3',
} as const;
export type ColorName = keyof typeof colors;

export const nutrientColors = {
  kcal: 'energy',
  carbG: 'carbs',
  proteinG: 'protein',
  fatG: 'fat',
  water: 'water',
} as const satisfies Record<string, ColorName>;

/** A see-through wash of one of the solid colors. */
export function tint(color: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return colors[color] + alpha.toString(16).padStart(2, '0');
}

export const space = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
} as const;
export type SpaceName = keyof typeof space;

export const radius = {
  field: 8,
  small: 10,
  button: 12,
  card: 14,
  lead: 18,
  sheet: 20,
  round: 999,
} as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 48,
  icon: 20,
  tabIcon: 22,
  /** Content stops growing here on a tablet. */
  content: 640,
  /** From this window width up, two panes fit side by side. */
  tablet: 768,
} as const;

/** Milliseconds. */
export const motion = { sheet: 220, segment: 220, ring: 600, toast: 300 } as const;
