import { json } from 'node:stream/consumers';
import { unlink } from '@topoff/core/api/links';
import { exportAthleteCsv, exportTeamCsv, getTeamWeek } from '@topoff/core/api/reports';
import { getRoster } from '@topoff/core/api/roster';
import { datesFromTo } from '@topoff/core/dates';
import { fileSchema } from '@topoff/core/schemas/report';
import { parse } from 'csv-parse/sync';
import { exportCsv } from '../../services/staff/csvExport';
import { journalOf, SERVING } from '../../test-utils/journal';
import { approveAll, joinStaff, link, teamOf } from '../../test-utils/people';
import { TODAY } from '../../test-utils/stores';
import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();
const YESTERDAY = '2027-06-08';
const RANGE = { from: YESTERDAY, to: TODAY };
const rowsOf = ({ content }, delimiter = ',') =>
  parse(content, { bom: true, columns: true, delimiter });

let coach, zoe, params;
beforeAll(async () => {
  coach = await t.signUp('coach');
  zoe = await t.athlete({}, 'Zoë "Z", Jr.');
  const team = await teamOf(t, coach, [zoe, await t.athlete({}, '=1+1')], 'Sharks / U16');
  params = { id: team.id };
  const { eat, drink } = journalOf(t, zoe);
  await eat({ mealId: null, serving: { ...SERVING, name: '+Pasta' }, servings: 1.5 });
  await drink({ date: YESTERDAY, volumeMl: 500 });
});

test("the week ends today, tells 'not logged' from 0, and agrees with the roster", async () => {
  const week = await t.call(coach, getTeamWeek, { params });
  expect([week.dates[0], week.dates[6]]).toEqual(['2027-06-03', TODAY]);
  const { kcalPct } = (await t.call(coach, getRoster)).items[1];
  expect(week.items[1].days.slice(5)).toEqual([
    { kind: 'rest', when: 'past', kcalPct: null, waterPct: 25, hasGap: true, low: ['water'] },
    { kind: 'rest', when: 'today', kcalPct, waterPct: null, hasGap: false, low: [] },
  ]);
  const next = await t.call(coach, getTeamWeek, { params, query: { from: TODAY } });
  expect(next.items[1].days[1].when).toBe('future');
});

test('daily totals have a row for each athlete and day, with names kept as text', async () => {
  const file = await t.call(coach, exportTeamCsv, { params, query: { ...RANGE, kind: 'totals' } });
  expect(file.name).toBe('topoff-sharks-u16-totals-2027-06-08-to-2027-06-09.csv');
  expect(file.content).toMatch(/^\ufeff"Athlete","Date",.*\r\n/);
  expect(rowsOf(file)).toMatchObject([
    { Athlete: "'=1+1", Date: YESTERDAY },
    { Athlete: "'=1+1", Date: TODAY },
    { Athlete: 'Zoë "Z", Jr.', 'Energy (kcal)': '', 'Water (ml)': '500', 'Water (%)': '25' },
    { 'Energy (kcal)': '600', 'Energy target (kcal)': '1877', 'Energy (%)': '32', 'Water (%)': '' },
  ]);
});

test("each log has its amounts and the athlete's time, with decimal commas if asked", async () => {
  const query = { ...RANGE, kind: 'logs', decimal: 'comma' };
  const file = await t.call(zoe, exportAthleteCsv, { params: zoe, query });
  expect(rowsOf(file, ';')).toMatchObject([
    { Date: YESTERDAY, Meal: 'drink', 'Volume (ml)': '500', 'Logged at': '2027-06-09 09:00' },
    { Date: TODAY, Meal: 'lunch', Item: "'+Pasta", Servings: '1,5', 'Energy (kcal)': '600' },
  ]);
});

test('a colleague gets only the members who approved them, and a stranger nothing', async () => {
  const colleague = await t.signUp('dietitian');
  const request = { params, query: { from: TODAY, to: TODAY, kind: 'totals' } };
  for (const route of [getTeamWeek, exportTeamCsv]) {
    expect((await t.send(colleague, route, request)).statusCode).toBe(404);
  }
  await joinStaff(t, coach, params.id, colleague);
  await approveAll(t, zoe);
  expect((await t.call(colleague, getTeamWeek, request)).items).toHaveLength(1);
  expect(rowsOf(await t.call(colleague, exportTeamCsv, request))).toHaveLength(1);
});

test('an export past the limit is refused', async () => {
  const league = { name: 'League', athletes: Array(300).fill({ athleteId: zoe.id }) };
  await expect(
    exportCsv(t.context, coach, league, { from: '2025-07-01', to: TODAY, kind: 'totals' }),
  ).rejects.toThrow('at most 150,000 rows');
});

test('a long export has each day once, and nothing of an athlete who unlinks during it', async () => {
  const [ana, bo] = [await t.athlete({}, 'Ana'), await t.athlete({}, 'Bo')];
  const [, leaving] = [await link(t, ana, coach), await link(t, bo, coach)];
  const athletes = [ana, bo].map(({ id, displayName }) => ({ athleteId: id, displayName }));
  const query = { from: '2026-07-01', to: TODAY, kind: 'totals' };
  const download = await exportCsv(t.context, coach, { name: 'Pair', athletes }, query);
  await t.call(bo, unlink, { params: leaving });
  expect(rowsOf(await json(download)).map(row => `${row.Athlete} ${row.Date}`)).toEqual(
    datesFromTo(query.from, TODAY).map(date => `Ana ${date}`),
  );
});

test.each(['gzip', 'identity'])(
  'a failure partway never passes for a file (%s)',
  async encoding => {
    const origin = t.app.server.listening
      ? t.app.listeningOrigin
      : await t.app.listen({ host: '127.0.0.1', port: 0 });
    jest
      .spyOn(t.store.journals, 'totals')
      .mockResolvedValueOnce([])
      .mockRejectedValueOnce(new Error('cut'));
    const download = fetch(
      `${origin}/v1/teams/${params.id}/csv?from=2026-07-01&to=${TODAY}&kind=totals`,
      {
        headers: { authorization: `Bearer ${coach.token}`, 'accept-encoding': encoding },
      },
    );
    await expect(
      download.then(async response => fileSchema.parse(await response.json())),
    ).rejects.toThrow();
    jest.restoreAllMocks();
  },
);
