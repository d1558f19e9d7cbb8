/** The paints of the food and drink pictures. Never for text. */
export const foodColors = {
  white: '#F6F3EC',
  cream: '#F3DDB0',
  dough: '#E2B06B',
  crust: '#B9783F',
  cocoa: '#85533A',
  yellow: '#F5C84B',
  orange: '#F09A45',
  red: '#E2625A',
  pink: '#EC8598',
  plum: '#9579CF',
  leaf: '#8DC96F',
  herb: '#57A05B',
  blue: '#5494BB',
  ice: '#8FCBEA',
  steel: '#BDC3CB',
  glass: 'rgba(255,255,255,0.2)',
  shine: 'rgba(255,255,255,0.45)',
} as const;
export type FoodColor = keyof typeof foodColors;
