import fc from 'fast-check';
import { settledTerms, tiesBetween, type Decision } from '../settle';

const TEAM_IDS = ['a', 'b', 'c'];

const tiesOn = (ids: string[]) =>
  tiesBetween(
    'ana',
    'dana',
    ids.map(id => ({
      id,
      name: id,
      ownerId: 'owen',
      staffIds: ['owen', 'dana'],
      memberIds: ['ana'],
      applicantIds: [],
    })),
  );

const step = fc.record({
  shared: fc.subarray(TEAM_IDS),
  decision: fc.constantFrom<Decision | undefined>(
    ...([undefined, 'ask', 'link', 'approve', 'ask_again', 'suspend', 'revoke'] as const),
    ...TEAM_IDS.map(joinedTeamId => ({ joinedTeamId })),
  ),
});

test('a link is active exactly while a reason that was agreed to has held ever since', () => {
  const property = fc.property(fc.array(step, { maxLength: 12 }), steps => {
    let terms;
    let agreed: string[] = [];
    let personalRequest = false;
    for (const { shared, decision } of steps) {
      if (decision === 'ask') {
        personalRequest = agreed.length === 0;
      } else if (decision === 'revoke' || decision === 'suspend') {
        personalRequest =
          decision === 'suspend' && (personalRequest || agreed.includes('personal'));
        agreed = [];
      } else if (decision !== undefined && decision !== 'ask_again') {
        const approved = [...shared, ...(personalRequest ? ['personal'] : [])];
        const given = { link: ['personal'], approve: approved };
        agreed.push(...(typeof decision === 'object' ? [decision.joinedTeamId] : given[decision]));
        personalRequest = false;
      }
      agreed = agreed.filter(reason => reason === 'personal' || shared.includes(reason));

      terms = settledTerms(terms, tiesOn(shared), decision) ?? undefined;
      expect(terms?.status === 'active').toBe(agreed.length > 0);
      expect(settledTerms(terms, tiesOn(shared)) ?? undefined).toEqual(terms);
    }
  });
  fc.assert(property, { seed: 11, numRuns: 300 });
});

test('a no is remembered while a team is shared, and forgotten afterwards', () => {
  const refused = settledTerms(undefined, tiesOn(['a']), 'revoke');
  expect(settledTerms(refused, tiesOn(['a', 'b'])).status).toBe('revoked');
  expect(settledTerms(refused, [])).toBeNull();
});
