import { deleteDrinkLog } from '@topoff/core/api/logs';
import { deleteTemplate, saveTemplate } from '@topoff/core/api/mealPlans';
import { getRoster } from '@topoff/core/api/roster';
import { sync } from '@topoff/core/api/sync';
import { addTeamWorkout } from '@topoff/core/api/teamWorkouts';
import { journalOf, WORKOUT } from '../../test-utils/journal';
import { entitle, link, teamOf } from '../../test-utils/people';
import { setUpTestApp } from '../../test-utils/testApp';

const ALL = ['account', 'journals', 'roster'];

describe.each(['postgres', 'memory'])("staff's stamps on %s", store => {
  const t = setUpTestApp({ store });

  async function following() {
    const [dana, maya] = [await t.signUp('dietitian'), await t.athlete()];
    await link(t, dana, maya);
    const read = async () => (await t.call(dana, sync, { body: { cursors: [] } })).stamps;
    async function movedBy(step) {
      const before = await read();
      await step();
      const after = await read();
      return ALL.filter(name => before[name] !== after[name]);
    }
    function movedAt(instant: string) {
      t.clock.set(instant);
      t.clock.advance(-60_000);
      return movedBy(() => t.clock.set(instant));
    }
    return { dana, maya: journalOf(t, maya), movedBy, movedAt };
  }

  test("neither reading nor a stranger's log moves one", async () => {
    const { dana, maya, movedBy } = await following();
    await teamOf(t, dana, [maya.athlete]);
    const stranger = journalOf(t, await t.athlete());
    const steps = () => Promise.all([maya.day(), t.call(dana, getRoster), stranger.drink()]);
    expect(await movedBy(steps)).toEqual([]);
  });

  test('a write moves them even if the roster reads as before, and so does a restore', async () => {
    const { maya, movedBy } = await following();
    const logAndUndo = async () => maya.call(deleteDrinkLog, { itemId: (await maya.drink()).id });
    expect(await movedBy(logAndUndo)).toEqual(['journals', 'roster']);
    expect(await movedBy(t.store.journals.renewEpochs)).toEqual(['journals', 'roster']);
  });

  test('a template saved or deleted on another phone moves them', async () => {
    const { dana, movedBy } = await following();
    await entitle(t, dana);
    const params = { id: 'easy' };
    const meals = [{ slot: 'lunch', mealId: 'chicken-and-rice', servings: 1 }];
    const body = { name: 'Easy', kind: 'rest', meals };
    expect(await movedBy(() => t.call(dana, saveTemplate, { params, body }))).toEqual(ALL);
    expect(await movedBy(() => t.call(dana, deleteTemplate, { params }))).toEqual(ALL);
  });

  test('the clock moves only those that it outdates', async () => {
    const { dana, maya, movedAt } = await following();
    await maya.train();
    await entitle(t, dana, '2027-06-10T06:00:00.000Z');
    expect(await movedAt('2027-06-09T16:01:00-04:00')).toEqual(['roster']);
    expect(await movedAt('2027-06-10T00:00:00-04:00')).toEqual(['journals', 'roster']);
    expect(await movedAt('2027-06-10T01:00:00-04:00')).toEqual([]);
    expect(await movedAt('2027-06-10T02:00:00-04:00')).toEqual(ALL);
  });

  test("a team's workout starting, or its code running out, moves them", async () => {
    const { dana, movedAt } = await following();
    const { id, codeExpiresAt } = await teamOf(t, dana, []);
    await t.call(dana, addTeamWorkout, { params: { id }, body: { id: 'swim', ...WORKOUT } });
    // An empty team's day is over once it is over everywhere.
    expect(await movedAt('2027-06-10T00:00:00-12:00')).toEqual(ALL);
    expect(await movedAt(codeExpiresAt)).toEqual(ALL);
  });

  test("a clock change in an athlete's zone moves the journals'", async () => {
    t.clock.set('2027-11-07T05:00:00Z');
    const { movedAt } = await following();
    expect(await movedAt('2027-11-07T06:00:00Z')).toEqual(['journals', 'roster']);
  });
});
