import { colors, tint } from '../tokens';

function channels(color) {
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g).map(Number);
  const [r, g, b, alpha = 255] = color.match(/\w\w/g).map(pair => parseInt(pair, 16));
  return [r, g, b, alpha / 255];
}

/** WCAG 2 relative luminance of layers painted in order, the lowest first. */
function luminance(...layers) {
  const [r, g, b] = layers
    .map(channels)
    .reduce((under, over) => under.map((value, i) => over[i] * over[3] + value * (1 - over[3])))
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(ink, ...ground) {
  const pair = [luminance(...ground, ink), luminance(...ground)];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

const inks = [
  'text',
  'soft',
  'secondary',
  'mint',
  'danger',
  'warning',
  'energy',
  'carbs',
  'protein',
  'fat',
  'water',
];

test('the measure gives the published figures', () => {
  expect(contrast('#FFFFFF', '#000000')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['page', 'card', 'raised'])('on the %s surface', surface => {
  test.each(inks)('%s text meets AA', ink => {
    expect(contrast(colors[ink], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(inks)('soft text meets AA on a %s wash', wash => {
    expect(contrast(colors.soft, colors[surface], tint(wash, 0.16))).toBeGreaterThanOrEqual(4.5);
  });

  test("a field's outline can be seen", () => {
    expect(contrast(colors.fieldBorder, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});

test.each([
  ['onMint', 'mint'],
  ['onMint', 'danger'],
  ['mint', 'darkMint'],
  ['soft', 'darkMint'],
  ['mint', 'track'],
])('%s text meets AA on %s', (ink, ground) => {
  expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
});
