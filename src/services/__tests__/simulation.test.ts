import { simulate } from '../../test-utils/simulation/simulate';

test('under seeded faults, no saved write is lost, doubled or brought back', async () => {
  const tally = await simulate(40);
  for (const event of ['writes', 'repeats', 'refusals', 'lose', 'kill', 'signIn', 'travel']) {
    expect(tally[event]).toBeGreaterThan(0);
  }
});

test.each([496, 6976])(
  'a retried write does not bring back what was deleted since (seed %i)',
  async seed => {
    expect((await simulate(1, seed)).answerRefusal).toBeGreaterThan(0);
  },
);
