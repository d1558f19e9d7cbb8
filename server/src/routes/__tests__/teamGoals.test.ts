import { listGoals } from '@topoff/core/api/goals';
import { addTeamGoal } from '@topoff/core/api/teamGoals';
import { teamOf } from '../../test-utils/people';
import { TODAY } from '../../test-utils/stores';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();

test('a team goal is set once for each member, and names those for whom it is refused', async () => {
  const coach = await t.signUp('coach');
  const [minor, adult] = [
    await t.athlete({}, 'Maya'),
    await t.athlete({ birthDate: '2001-01-01' }),
  ];
  const { id } = await teamOf(t, coach, [minor, adult]);
  const body = { id: 'g1', metric: 'kcal', target: 1700, period: 'daily', startDate: TODAY };

  const report = await t.call(coach, addTeamGoal, { params: { id }, body });
  expect(report).toMatchObject({
    setCount: 1,
    refused: [{ displayName: 'Maya', code: 'weight_change_goal' }],
  });
  expect(await t.call(coach, addTeamGoal, { params: { id }, body })).toEqual(report);
  expect((await t.call(adult, listGoals, { params: adult })).items).toMatchObject([body]);
  expect((await t.call(minor, listGoals, { params: minor })).items).toEqual([]);
});
