import { firstBasis } from '../../journal/bases';
import { poured } from '../../journal/logs';
import { dayOf, emptyRecord } from '../../progress/day';

export const MONDAY = '2027-03-01';

/** 16 years old on `MONDAY`: 1,877 kcal and 8 glasses on a rest day. */
export const factsWith = (changes = {}) => ({
  birthDate: '2011-01-01',
  sex: 'f',
  heightCm: 165,
  weightKg: 55,
  wakeTime: '07:00',
  routine: { wakeTimes: [], pins: [] },
  sweatMlPerHour: null,
  adjustments: null,
  ...changes,
});

export const basesWith = (changes = {}) => [firstBasis(factsWith(changes))];

/** From lines like `16:00 60 high` or `09:00 60 high game`. The ids are w1, w2 and so on. */
export const workoutsOf = (...lines) =>
  lines.map((line, index) => {
    const [startTime, minutes, intensity, game] = line.split(' ');
    const id = `w${index + 1}`;
    return { id, type: 'Swim', startTime, durationMin: +minutes, intensity, game: !!game };
  });

export const recordWith = (changes = {}) => ({ ...emptyRecord(MONDAY), ...changes });

export const dayWith = (record = {}, facts = {}) =>
  dayOf(basesWith(facts), recordWith(record), {
    athleteId: 'athlete',
    computedAt: `${MONDAY}T00:00:00.000Z`,
    gameTomorrow: false,
  });

export const food = (slotKey, kcal = 500) => ({ slotKey, kcal, carbG: 60, proteinG: 20, fatG: 10 });

const WATER = {
  name: 'Water',
  waterPct: 100,
  kcalPer100ml: 0,
  carbGPer100ml: 0,
  proteinGPer100ml: 0,
  fatGPer100ml: 0,
};

export const drink = (volumeMl, { loggedAt = `${MONDAY}T08:00:00Z`, ...beverage } = {}) => ({
  id: `${volumeMl}@${loggedAt}`,
  loggedAt,
  ...poured({ ...WATER, ...beverage }, volumeMl),
});

export const timesOf = plan => plan.meals.map(meal => `${meal.time} ${meal.slot}`).join(', ');
