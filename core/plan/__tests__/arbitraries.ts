import fc from 'fast-check';
import { toTime } from '../../dates';
import { MAIN_SLOTS } from '../../schemas/profile';
import { INTENSITIES } from '../../schemas/workout';
import { dayWith, factsWith } from './builders';

const whole = (min, max) => fc.integer({ min, max });
const tenths = (min, max) => whole(min * 10, max * 10).map(value => value / 10);
const time = (fromHour = 0, toHour = 24) => whole(fromHour * 60, toHour * 60 - 1).map(toTime);
const sometimes = arbitrary => fc.option(arbitrary, { freq: 2 });

/** Any that the clash rule lets through: back to back, overlapping a little, or past midnight. */
const workouts = fc
  .tuple(
    whole(0, 1439),
    fc.array(
      fc.tuple(
        whole(10, 300),
        fc.oneof(whole(-15, 100), whole(0, 700)),
        fc.constantFrom(...INTENSITIES),
      ),
      { maxLength: 6 },
    ),
  )
  .map(([firstStart, parts]) => {
    let next = firstStart;
    return parts.flatMap(([durationMin, gap, intensity], index) => {
      const start = next;
      next += Math.max(1, durationMin + gap);
      const workout = { id: `w${index}`, startTime: toTime(start), durationMin, intensity };
      return start < 1440 ? [{ ...workout, type: 'Swim', game: false }] : [];
    });
  });

const body = {
  birthDate: whole(8, 80).map(age => `${2027 - age}-01-01`),
  sex: fc.constantFrom('f', 'm'),
  heightCm: tenths(100, 230),
  weightKg: tenths(20, 200),
  wakeTime: fc.oneof(time(4, 11), time()),
};

const carbRate = sometimes(tenths(3, 12));
const settings = {
  routine: fc
    .oneof(
      fc.tuple(sometimes(time(5, 11)), sometimes(time(11, 15)), sometimes(time(16, 22))),
      fc.tuple(sometimes(time()), sometimes(time()), sometimes(time())),
    )
    .map(times => ({
      wakeTimes: [],
      pins: MAIN_SLOTS.map((slot, index) => ({ slot, time: times[index], weekdays: [1] })).filter(
        pin => pin.time,
      ),
    })),
  sweatMlPerHour: sometimes(whole(200, 3000)),
  adjustments: sometimes(
    fc.record({
      extraKcal: whole(-500, 2000),
      carbGPerKg: fc.record({ rest: carbRate, moderate: carbRate, hard: carbRate }),
      proteinGPerKg: sometimes(whole(12, 22).map(value => value / 10)),
      extraWaterMl: whole(0, 1000),
    }),
  ),
};

const forDays = profile => check =>
  fc.assert(
    fc.property(profile, workouts, (facts, list) => {
      check(dayWith({ workouts: list }, facts), factsWith(facts));
    }),
    { seed: 20270301, numRuns: 500 },
  );

/** Days of athletes with no routine, sweat test or adjustment. */
export const forAnyDefaultDay = forDays(fc.record(body));

export const forAnyDay = forDays(
  fc.oneof(fc.record(body), { weight: 3, arbitrary: fc.record({ ...body, ...settings }) }),
);
