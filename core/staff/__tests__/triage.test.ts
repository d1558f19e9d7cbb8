import { countByFocus, triage } from '../triage';

const judged = (athleteId, state, { kinds = [], ...rest } = {}) => ({
  athleteId,
  attention: {
    state,
    reasons: kinds.map(kind => ({ kind })),
    notLogged: [],
    trainsAt: null,
    ...rest,
  },
});

const ROWS = [
  judged('ana', 'ok'),
  judged('ben', 'needs_attention', { kinds: ['behind_on_water'] }),
  { athleteId: 'cal', attention: null },
  judged('dev', 'not_logged', { notLogged: ['food'], trainsAt: '16:00' }),
  judged('eli', 'needs_attention', { kinds: ['behind_on_water'] }),
  judged('fay', 'needs_attention', { kinds: ['not_fueled', 'behind_on_water'] }),
  judged('gus', 'not_logged', { notLogged: ['drinks'], trainsAt: '16:00' }),
];

const listed = sections =>
  sections.map(({ group, rows }) => `${group}: ${rows.map(row => row.athleteId).join(' ')}`);

test('the most pressing reason leads, and names keep their order otherwise', () => {
  expect(listed(triage(ROWS, null))).toEqual([
    'needs_attention: fay ben eli',
    'not_logged: dev gus',
    'ok: ana',
    'waiting: cal',
  ]);
});

test('not logging before training is never counted as not fueling', () => {
  expect(listed(triage(ROWS, 'not_fueled'))).toEqual(['needs_attention: fay']);
  expect(listed(triage(ROWS, 'trains_unlogged'))).toEqual(['not_logged: dev']);
});

test('each count is the length of its filter', () => {
  const counts = countByFocus(ROWS);
  expect(counts.get('behind_on_water')).toBe(3);
  for (const [focus, count] of counts) {
    expect(triage(ROWS, focus).flatMap(({ rows }) => rows)).toHaveLength(count);
  }
});
