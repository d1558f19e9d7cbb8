import { randomUUID } from 'node:crypto';
import { deleteAccount, exportAccount, requestPasswordReset } from '@topoff/core/api/account';
import { addGoal } from '@topoff/core/api/goals';
import { createChildInvite, createInvite } from '@topoff/core/api/links';
import { deleteDrinkLog, saveFood } from '@topoff/core/api/logs';
import { assignMeals, saveTemplate } from '@topoff/core/api/mealPlans';
import { getInbox, markMessagesRead, sendMessage } from '@topoff/core/api/messages';
import { setAdjustments } from '@topoff/core/api/profile';
import { sync } from '@topoff/core/api/sync';
import { addTeamWorkout, setExcused } from '@topoff/core/api/teamWorkouts';
import { Client } from 'pg';
import { withDefaultUser } from '../../db/connection';
import { createPostgresJobs } from '../../jobs/postgresJobs';
import { journalOf, SERVING, WORKOUT } from '../../test-utils/journal';
import {
  accept,
  approveAll,
  entitle,
  joinStaff,
  lockedChild,
  mailedCode,
  mailsTo,
  teamOf,
} from '../../test-utils/people';
import { createScratchDatabase } from '../../test-utils/scratchDatabase';
import { eventually } from '../../test-utils/eventually';
import { createTestApp, PASSWORD, type TestApp } from '../../test-utils/testApp';

// Far ahead, so that scheduled jobs stay in the real queue, which goes by the real time.
const TODAY = '2100-06-09';
const TOMORROW = '2100-06-10';
const BIRTH_DATE = '2089-03-02';
const MEALS = [{ slot: 'lunch', mealId: 'chicken-and-rice', servings: 1 }] as const;

let t: TestApp;
let queue;
beforeAll(async () => {
  queue = await createScratchDatabase();
  t = await createTestApp({ ports: { jobs: createPostgresJobs(queue.url) } });
  t.clock.set(`${TODAY}T13:00:00Z`);
});
afterAll(async () => {
  await t.close();
  await queue.drop();
});

/** Every table of every schema, as text. */
async function tablesAt(url): Promise<[table: string, rows: string][]> {
  const client = new Client(withDefaultUser(url));
  await client.connect();
  const { rows } = await client.query(`
    select name, query_to_xml('table ' || name, false, true, '')::text as content
    from pg_tables, format('%I.%I', schemaname, tablename) as name
    where schemaname not in ('pg_catalog', 'information_schema')`);
  await client.end();
  return rows.map(({ name, content }) => [name, content]);
}

const dump = async () => [...(await tablesAt(t.databaseUrl)), ...(await tablesAt(queue.url))];

const tracesOf = ({ id, email, displayName }) => new RegExp(`${id}|${email}|${displayName}`, 'i');

/** A child, their parent, coach and dietitian, with data of every kind between them. */
async function circle() {
  const [parent, coach, dietitian] = await Promise.all(
    (['parent', 'coach', 'dietitian'] as const).map(role => t.signUp(role, randomUUID())),
  );
  const profile = { birthDate: BIRTH_DATE, guardianEmail: parent.email };
  const athlete = await t.athlete(profile, randomUUID());
  const by = person => journalOf(t, athlete, person);
  await accept(t, parent, mailedCode(t, parent.email));
  const { id } = await teamOf(t, coach, [athlete]);
  await approveAll(t, parent);
  await joinStaff(t, coach, id, dietitian);
  await approveAll(t, parent);
  await teamOf(t, dietitian, [athlete], 'Waiting to join');
  await by(parent).call(createChildInvite, { body: { invitee: 'parent' } });

  const repeat = { weekdays: [3, 4, 5], until: '2100-06-11' };
  const early = { ...WORKOUT, id: 'w', date: TODAY, startTime: '07:30', repeat };
  await t.call(dietitian, addTeamWorkout, { params: { id }, body: early });
  const excuse = { id, itemId: 'w_2100-06-11', athleteId: athlete.id };
  await t.call(coach, setExcused, { params: excuse, body: { excused: true } });
  await by(parent).train({ date: TODAY });
  await by(athlete).eat({ date: TODAY });
  await by(athlete).call(deleteDrinkLog, { itemId: (await by(athlete).drink({ date: TODAY })).id });
  const food = { id: 'f', kind: 'food', serving: SERVING };
  await by(athlete).call(saveFood, { body: { food, editId: 'e' } });
  await by(coach).call(addGoal, {
    body: { id: 'g', metric: 'water_glasses', target: 8, period: 'daily', startDate: TODAY },
  });
  const carbGPerKg = { rest: null, moderate: null, hard: null };
  const adjustments = { extraKcal: 200, carbGPerKg, proteinGPerKg: null, extraWaterMl: 0 };
  await by(dietitian).call(setAdjustments, { body: { adjustments } });
  await by(dietitian).call(assignMeals, { date: TODAY, body: { meals: MEALS } });
  await t.call(dietitian, saveTemplate, {
    params: { id: 't' },
    body: { name: 'Easy day', kind: 'rest', meals: [...MEALS] },
  });
  await by(athlete).day(TODAY);

  const audience = { athleteIds: [athlete.id] };
  const note = { audience, title: 'Hi', body: `Well done, ${athlete.displayName}` };
  for (const adult of [parent, coach, dietitian]) {
    await t.call(adult, sendMessage, { body: { ...note, id: randomUUID() } });
    const sendAt = `${TOMORROW}T12:00:00Z`;
    await t.call(adult, sendMessage, { body: { ...note, id: randomUUID(), sendAt } });
  }
  const ids = (await t.call(athlete, getInbox, { query: {} })).items.map(message => message.id);
  const people = { athlete, parent, coach, dietitian };
  for (const person of Object.values(people)) {
    await t.call(person, createInvite);
    await t.call(person, markMessagesRead, { body: { ids } });
    await entitle(t, person);
    await t.call(null, requestPasswordReset, { body: { email: person.email } });
    await eventually(() => expect(mailsTo(t, person.email)[0].subject).toContain('Reset'));
  }
  return people;
}

test('the circle fills every table, so a new table has to join it', async () => {
  await circle();
  await lockedChild(t, BIRTH_DATE);
  const tables = (await dump()).filter(([name]) => /^public\.|\._private_jobs$/.test(name));
  expect(tables.map(([name]) => name)).toContain('graphile_worker._private_jobs');
  expect(tables.filter(([, rows]) => rows === '').map(([name]) => name)).toEqual([]);
});

test.each(['athlete', 'parent', 'coach', 'dietitian'])(
  'no table holds anything of a deleted %s',
  async role => {
    const person = (await circle())[role];
    const holding = async () =>
      (await dump()).filter(([, rows]) => tracesOf(person).test(rows)).map(([name]) => name);
    expect((await holding()).length).toBeGreaterThan(8);
    await t.call(person, deleteAccount, { body: { password: PASSWORD } });
    expect(await holding()).toEqual([]);
  },
);

test('an athlete keeps their history and messages, with no name of staff who are gone', async () => {
  const { athlete, coach, dietitian } = await circle();
  const { journals: cursors } = await t.call(athlete, sync, { body: { cursors: [] } });
  await t.call(coach, deleteAccount, { body: { password: PASSWORD } });
  await t.call(dietitian, deleteAccount, { body: { password: PASSWORD } });

  const [{ file, days }] = (await t.call(athlete, sync, { body: { cursors } })).journals;
  expect(file).toMatchObject({
    goals: [{ setByName: null }],
    athlete: { adjustedBy: { name: null } },
  });
  expect(days.find(day => day.date === TOMORROW).workouts).toEqual([]);
  expect(days.find(day => day.date === TODAY)).toMatchObject({
    workouts: [{ startTime: '07:30', teamId: null, createdBy: null }, {}],
    assignment: { assignedByName: null },
  });
  const inbox = await t.call(athlete, getInbox, { query: {} });
  expect(inbox.items.filter(message => message.fromName === null)).toHaveLength(2);
  expect(inbox.upcoming).toHaveLength(1);
});

test("an export holds a person's own data, and no secret or athlete's journal", async () => {
  const { athlete, dietitian } = await circle();
  const own = (await t.call(athlete, exportAccount)).data;
  expect(own).toMatchObject({
    account: { email: athlete.email },
    athlete: { weightKg: 55 },
    goals: [{}],
    savedFoods: [{}],
    days: expect.arrayContaining([expect.objectContaining({ foodLogs: [expect.anything()] })]),
    links: [{}, {}, {}],
    teams: [{ name: 'Sharks' }],
    messagesReceived: [{}, {}, {}],
  });
  const staff = (await t.call(dietitian, exportAccount)).data;
  expect(staff).toMatchObject({
    teams: [{}, {}],
    messagesSent: [{}, {}],
    mealTemplates: [{ name: 'Easy day' }],
    entitlements: [{ active: true }],
  });
  expect(JSON.stringify([own, staff])).not.toContain('argon2');
  expect(JSON.stringify(staff)).not.toMatch(/weightKg|foodLogs/);
});
