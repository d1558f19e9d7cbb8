import assert from 'node:assert/strict';
import { getDay } from '@topoff/core/api/days';
import { sync } from '@topoff/core/api/sync';
import type { Day } from '@topoff/core/schemas/day';
import type { TestApp } from '../../../server/src/test-utils/testApp';
import type { TestPhone } from '../phone/testPhone';
import type { createModel } from './model';
import { screenOf, thingsOf } from './things';

const byId = <Item extends { id: string }>(items: readonly Item[]) =>
  [...items].sort((a, b) => (a.id < b.id ? -1 : 1));

const comparable = (day: Day) => ({
  ...day,
  plan: { ...day.plan, computedAt: null },
  workouts: byId(day.workouts),
  foodLogs: byId(day.foodLogs),
  drinkLogs: byId(day.drinkLogs),
});

// Through JSON, since under Jest a parsed object has another realm's prototype.
const assertSame = (...[actual, expected]: [unknown, unknown]) =>
  assert.deepEqual(JSON.parse(JSON.stringify(actual)), JSON.parse(JSON.stringify(expected)));

/** The server holds just what the model does, and each phone shows just what the server holds. */
export async function assertConverged(
  server: TestApp,
  phones: TestPhone[],
  model: ReturnType<typeof createModel>,
) {
  const [first] = phones as [TestPhone];
  await first.sync();
  const caller = { token: first.token! };
  const { journals } = await server.call(caller, sync, { body: { cursors: [] } });
  const { athleteId: id, days, file } = journals[0]!;
  const expected = byId(model.living());
  assertSame(byId(thingsOf(days, file!.savedFoods)), expected);

  for (const phone of phones) {
    // What a phone has stored must be as right as what it had in memory.
    await phone.restart();
    assertSame([...phone.outbox('waiting'), ...phone.outbox('accepted')], []);
    assertSame(byId((await screenOf(phone))!.things), expected);
    assertSame(phone.account().journals.file(id)!.athlete, file!.athlete);
  }
  for (const { date } of days) {
    const day = await server.call(caller, getDay, { params: { id, date } });
    assert.equal(day.plan.proteinG, Math.round(1.6 * model.kgOn(date)), `the weight on ${date}`);
    for (const phone of phones) assertSame(comparable(await phone.day(date)), comparable(day));
  }
}
