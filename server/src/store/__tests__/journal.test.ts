import { newDrinkLog, newFoodLog } from '@topoff/core/journal/logs';
import { emptyRecord } from '@topoff/core/progress/day';
import { SERVING, WORKOUT } from '../../test-utils/journal';
import {
  addAthlete,
  addLink,
  addUser,
  describeStores,
  NOW,
  PROFILE,
  TODAY,
} from '../../test-utils/stores';

const YESTERDAY = '2027-06-08';
const MILK = {
  name: 'Milk',
  waterPct: 90,
  kcalPer100ml: 40,
  carbGPer100ml: 5.1,
  proteinGPer100ml: 3.4,
  fatGPer100ml: 1,
};
const MEALS = [{ slot: 'lunch', slotKey: 'lunch', mealId: 'banana', servings: 1 }];
const GOAL = {
  id: 'goal',
  metric: 'protein_g',
  target: 80.5,
  period: 'daily',
  startDate: TODAY,
  endDate: null,
};

describeStores('journals', store => {
  let athleteId;
  beforeEach(async () => {
    athleteId = (await addAthlete(store)).id;
  });

  const by = actorId => ({ athleteId, actorId, today: TODAY, now: NOW });
  const food = (id, actorId = athleteId) =>
    newFoodLog(
      { id, date: TODAY, slot: 'lunch', mealId: 'm', servings: 1 },
      () => SERVING,
      by(actorId),
    );
  const drink = id =>
    newDrinkLog({ id, date: TODAY, beverageId: 'b', volumeMl: 100 }, () => MILK, by(athleteId));
  const workout = (id, details?) => ({
    ...WORKOUT,
    id,
    athleteId,
    game: false,
    seriesId: null,
    teamId: null,
    teamName: null,
    createdBy: athleteId,
    ...details,
  });
  const span = (from = TODAY, to = from) => [{ athleteId, from, to }];
  const today = async () => (await store.journals.day({ athleteId, date: TODAY })).record;
  const head = async () => (await store.journals.headsKeptBy(athleteId))[0];

  /** The dates that a write touches, and 'file' if it touches that. */
  async function touchedBy(write) {
    const { rev } = await head();
    await write();
    return [
      ...(await store.days.changedSince(athleteId, rev)),
      ...((await head()).fileRev > rev ? ['file'] : []),
    ];
  }

  test('a log is added once, up to the cap, and never after its removal', async () => {
    expect(await store.logs.add('food', food('a'), 2)).toBe(true);
    expect(await store.logs.add('food', food('a'), 2)).toBe(false);
    expect(await store.logs.add('drink', drink('a'), 2)).toBe(true);
    expect(await store.logs.add('food', food('b'), 2)).toBe(false);
    await store.logs.remove('food', athleteId, 'a');
    await store.logs.remove('food', athleteId, 'early');
    await store.logs.replace('food', food('a'));
    expect(await store.logs.add('food', food('early'), 2)).toBe(false);
    expect(await store.logs.find('food', athleteId, 'a')).toBeNull();
    expect(await store.logs.find('food', athleteId, 'b')).toBeUndefined();
    expect(await store.logs.find('drink', athleteId, 'a')).toEqual(drink('a'));
    expect(await store.logs.countOn({ athleteId, date: TODAY })).toBe(1);
    expect(await store.logs.countIn([{ athleteId, from: TODAY, to: TODAY }])).toBe(1);
  });

  test('a log reads back exactly as it was written', async () => {
    const quickAdd = newFoodLog(
      {
        id: 'q',
        date: YESTERDAY,
        loggedAt: '2027-06-08T23:59:59.007-04:00',
        slot: 'recovery',
        slotKey: 'recovery:w',
        mealId: null,
        servings: 4 / 3,
        serving: { ...SERVING, name: 'Açaí "bowl"', waterMl: 210 },
      },
      () => undefined,
      by(athleteId),
    );
    await store.logs.add('food', quickAdd, 9);
    expect(await store.logs.find('food', athleteId, 'q')).toEqual(quickAdd);
  });

  test('a batch of plans may repeat a day or name an athlete who is gone', async () => {
    const stored = { athleteId, date: TODAY, stamp: 'new', plan: '{"kcal":2}' };
    await store.journals.savePlans([{ ...stored, stamp: 'old', plan: '{"kcal":1}' }]);
    await store.journals.savePlans([stored, { ...stored, athleteId: 'nobody' }, stored]);
    expect(stored).toMatchObject((await store.journals.day(stored)).stored);
  });

  test('each write touches just what it changes', async () => {
    const day = { athleteId, date: TODAY };
    const steps = [
      [() => store.logs.add('food', food('a'), 9), [TODAY]],
      [() => store.logs.replace('food', { ...food('a'), date: YESTERDAY }), [TODAY, YESTERDAY]],
      [() => store.logs.remove('food', athleteId, 'a'), [YESTERDAY]],
      [() => store.workouts.save([workout('w')]), [TODAY]],
      [() => store.workouts.save([workout('w', { date: YESTERDAY })]), [TODAY, YESTERDAY]],
      [() => store.workouts.remove([workout('w')]), [YESTERDAY]],
      [() => store.days.setChoices(day, { wakeTime: '08:00', swaps: [] }), [TODAY]],
      [() => store.days.assign([{ ...day, meals: null, assignedBy: null }]), [TODAY]],
      [() => store.days.touch([day, day]), [TODAY]],
      [() => store.goals.add([{ ...GOAL, athleteId, setBy: null }]), ['file']],
      [() => store.goals.remove(athleteId, GOAL.id), ['file']],
      [
        () => store.savedFoods.save(athleteId, { id: 's', kind: 'food', serving: SERVING }),
        ['file'],
      ],
      [() => store.savedFoods.remove(athleteId, 's'), ['file']],
    ];
    for (const [write, touched] of steps) {
      expect(await touchedBy(write)).toEqual(touched);
    }
    expect(await today()).toEqual({ ...emptyRecord(TODAY), wakeTime: '08:00' });
  });

  test("a team's copies carry its name, skip a member with no profile and leave others' ids alone", async () => {
    const [coach, newcomer] = [await addUser(store, { role: 'coach' }), await addUser(store)];
    await store.teams.add({ id: 'sharks', name: 'Sharks', ownerId: coach.id, createdAt: NOW });
    const copy = workout('copy', { teamId: 'sharks', teamName: 'Sharks', startTime: '06:00' });
    await store.workouts.save([workout('own')]);
    await store.workouts.save([copy, { ...copy, id: 'own' }, { ...copy, athleteId: newcomer.id }]);
    await store.workouts.remove([copy]);
    expect(await store.workouts.findMany(athleteId, ['copy', 'other'])).toEqual([
      { workout: copy, deleted: true },
    ]);
    await store.workouts.save([copy]);
    expect(
      await store.workouts.inSpans([...span(), { athleteId: newcomer.id, from: TODAY, to: TODAY }]),
    ).toEqual([copy, workout('own')]);
    expect(await touchedBy(() => store.days.touchTeam('sharks'))).toEqual([TODAY]);
  });

  test('records and totals cover a span, with the bases in force in it', async () => {
    const [first] = await store.athletes.bases(athleteId);
    const bases = ['2027-06-01', TODAY, '2027-06-20'].map(from => ({ ...first, from }));
    await store.athletes.saveBases(athleteId, bases);
    await store.workouts.save([workout('w'), workout('outside', { date: '2027-06-10' })]);
    await store.logs.add('food', food('a'), 9);
    await store.logs.add('drink', drink('b'), 9);
    const record = {
      ...emptyRecord(TODAY),
      workouts: [workout('w')],
      foodLogs: [food('a')],
      drinkLogs: [drink('b')],
    };
    const { date, ...planned } = { ...WORKOUT, id: 'w', game: false };
    const intake = {
      kcal: 440,
      carbG: 60.2,
      proteinG: 23.6,
      fatG: 11.3,
      waterMl: 90,
      slotKeys: ['lunch'],
    };
    const journal = { athleteId, bases: bases.slice(0, 2) };

    for (const others of [[], [{ athleteId: 'nobody', from: TODAY, to: TODAY }]]) {
      const spans = [...span(YESTERDAY, TODAY), ...others];
      expect(await store.journals.records(spans)).toEqual([{ ...journal, days: [record] }]);
      expect(await store.journals.totals(spans)).toEqual([
        { ...journal, days: [{ date, wakeTime: null, workouts: [planned], intake }] },
      ]);
    }
    expect(await store.journals.recordsOn(athleteId, [TODAY, YESTERDAY])).toEqual([record]);
  });

  test('an outline has the time of the last log that still stands', async () => {
    const { timeZone, birthDate, sport } = PROFILE;
    const outline = { athleteId, timeZone, birthDate, sport, lastLogAt: NOW };
    await store.logs.add('food', food('a'), 2);
    expect(await store.journals.outlines([athleteId, 'nobody'])).toEqual([outline]);
    await store.logs.remove('food', athleteId, 'a');
    expect(await store.journals.outlines([athleteId])).toEqual([{ ...outline, lastLogAt: null }]);
  });

  test("a parent keeps a child's journal, and a coach doesn't", async () => {
    const [parent, coach] = [
      await addUser(store, { role: 'parent' }),
      await addUser(store, { role: 'coach' }),
    ];
    await addLink(store, { id: athleteId }, parent);
    await addLink(store, { id: athleteId }, coach);
    expect(await store.journals.headsKeptBy(parent.id)).toEqual([
      { ...(await head()), hasParent: true },
    ]);
    expect(await store.journals.headsKeptBy(coach.id)).toEqual([]);
  });

  test("an adult's deletion leaves their work unnamed, and an athlete's leaves nothing", async () => {
    const adult = await addUser(store, { role: 'dietitian', displayName: 'Dee' });
    await store.logs.add('food', food('a', adult.id), 9);
    await store.workouts.save([workout('w', { createdBy: adult.id })]);
    await store.days.assign([{ athleteId, date: TODAY, meals: MEALS, assignedBy: adult.id }]);
    await store.goals.add([{ ...GOAL, athleteId, setBy: adult.id }]);
    expect(await today()).toMatchObject({
      foodLogs: [{ loggedBy: adult.id }],
      assignment: { assignedByName: 'Dee' },
    });
    expect(await touchedBy(() => store.days.touchMentionsOf(adult.id))).toEqual([TODAY, 'file']);

    await store.users.remove(adult.id);
    expect(await today()).toMatchObject({
      foodLogs: [{ loggedBy: null }],
      workouts: [{ createdBy: null }],
      assignment: { meals: MEALS, assignedBy: null, assignedByName: null },
    });
    expect(await store.goals.list(athleteId)).toEqual([
      { ...GOAL, athleteId, setBy: null, setByName: null },
    ]);

    await store.users.remove(athleteId);
    expect(await store.journals.day({ athleteId, date: TODAY })).toBeUndefined();
    expect(await store.logs.find('food', athleteId, 'a')).toBeUndefined();
    expect([
      ...(await store.workouts.inSpans(span())),
      ...(await store.goals.list(athleteId)),
    ]).toEqual([]);
  });
});
