import { deleteDrinkLog, editDrinkLog } from '@topoff/core/api/logs';
import { editProfile } from '@topoff/core/api/profile';
import { sync } from '@topoff/core/api/sync';
import { shiftDate } from '@topoff/core/dates';
import { journalOf } from '../../test-utils/journal';
import { TODAY } from '../../test-utils/stores';
import { setUpTestApp } from '../../test-utils/testApp';

describe.each(['postgres', 'memory'])('sync on %s', store => {
  const t = setUpTestApp({ store });

  async function newPhone(profile?) {
    const athlete = await t.athlete(profile);
    let cursors = [];
    const ask = () => t.call(athlete, sync, { body: { cursors } });
    async function pull() {
      const [update] = (await ask()).journals;
      cursors = update ? [{ athleteId: athlete.id, cursor: update.cursor }] : cursors;
      return update;
    }
    return { ...journalOf(t, athlete), ask, pull };
  }

  test('the first reply has everything, and the next is small', async () => {
    const sam = await newPhone();
    const log = await sam.drink();
    expect(await sam.pull()).toMatchObject({
      more: false,
      restart: false,
      file: { athlete: { weightKg: 55 } },
      days: [{ drinkLogs: [log] }],
    });
    const quiet = await sam.ask();
    expect(quiet).toMatchObject({ athleteIds: [sam.athlete.id], journals: [] });
    expect(JSON.stringify(quiet).length).toBeLessThan(2000);
  });

  test('only what changed is sent: both days of a move, an emptied day, the file', async () => {
    const sam = await newPhone();
    await sam.drink({ date: '2027-06-01' });
    const { id } = await sam.drink();
    await sam.pull();
    await sam.call(editDrinkLog, { itemId: id, body: { date: '2027-06-08' } });
    expect(await sam.pull()).toMatchObject({
      file: null,
      days: [{ date: TODAY, drinkLogs: [] }, { drinkLogs: [{ id }] }],
    });
    await sam.call(deleteDrinkLog, { itemId: id });
    expect(await sam.pull()).toMatchObject({ days: [{ date: '2027-06-08', drinkLogs: [] }] });
    await sam.call(editProfile, { body: { weightKg: 56 } });
    expect(await sam.pull()).toMatchObject({
      days: [],
      file: { bases: [{ weightKg: 55 }, { weightKg: 56, from: TODAY }] },
    });
  });

  test('a long history comes newest first, and a write between pages is not missed', async () => {
    const sam = await newPhone();
    const past = Array.from({ length: 70 }, (_, ago) => shiftDate(TODAY, -ago));
    await Promise.all(past.map(date => sam.drink({ date })));
    await sam.train({ repeat: { weekdays: [1, 2, 3, 4, 5], until: '2027-12-01' } });
    const first = await sam.pull();
    const late = await sam.eat();
    const second = await sam.pull();
    expect(first.days.map(day => day.date).slice(-60)).toEqual(past.slice(0, 60));
    expect(second.days.map(day => day.date)).toEqual(past.slice(60));
    expect([first.more, second.more, second.file]).toEqual([true, true, null]);
    expect(await sam.pull()).toMatchObject({ more: false, days: [{ foodLogs: [late] }] });
    expect(await sam.pull()).toBeUndefined();
  });

  test('a 13th birthday and a clock change each resend the file', async () => {
    const kid = await newPhone({ birthDate: '2014-06-10', guardianEmail: 'dad@example.com' });
    expect((await kid.pull()).file.athlete.status).toBe('pending_guardian');
    t.clock.set('2027-06-10T03:59:00Z');
    expect(await kid.pull()).toBeUndefined();
    t.clock.advance(60_000);
    expect((await kid.pull()).file.athlete.status).toBe('active');

    t.clock.set('2027-11-07T05:59:00Z');
    const sam = await newPhone();
    expect((await sam.pull()).file.athlete.utcOffsetMin).toBe(-240);
    t.clock.advance(60_000);
    expect((await sam.pull()).file.athlete.utcOffsetMin).toBe(-300);
  });

  test('a cursor that is garbled, ahead of the database or from before a restore starts over', async () => {
    const sam = await newPhone();
    await sam.drink();
    const { cursor: good } = await sam.pull();
    const everything = { restart: true, file: { goals: [] }, days: [{ date: TODAY }] };
    for (const cursor of ['non\0sense', good.replace(/\.\d+\./, '.999.')]) {
      const { journals } = await t.call(sam.athlete, sync, {
        body: { cursors: [{ athleteId: sam.athlete.id, cursor }] },
      });
      expect(journals).toMatchObject([everything]);
    }
    await t.store.journals.renewEpochs();
    expect(await sam.pull()).toMatchObject(everything);
  });
});
