import { unloggedText } from '../wording';

const flaggedAtNight = {
  state: 'needs_attention',
  reasons: [{ kind: 'under_target', days: 5 }],
  notLogged: ['food', 'drinks'],
  unloggedMeals: 0,
  trainsAt: null,
  expectedKcalPct: 0,
  expectedWaterPct: 0,
};

test('a flagged athlete is not said to have skipped logging before anything is due', () => {
  expect(unloggedText(flaggedAtNight)).toBeNull();
  expect(unloggedText({ ...flaggedAtNight, expectedKcalPct: 20 })).toBe('Has not logged today');
});
