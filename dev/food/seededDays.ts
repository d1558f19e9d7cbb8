import { shiftDate, toTime } from '@topoff/core/dates';
import { firstBasis } from '@topoff/core/journal/bases';
import { dayOf, emptyRecord } from '@topoff/core/progress/day';
import type { Day } from '@topoff/core/schemas/day';
import type { PlanBasis } from '@topoff/core/schemas/profile';
import { INTENSITIES, type Workout } from '@topoff/core/schemas/workout';
import fc from 'fast-check';

export interface SeededDay {
  birthDate: string;
  basis: PlanBasis;
  day: Day;
}

const YEAR = 2027;
const SCHOOL_LUNCH = { slot: 'lunch' as const, time: '11:40', weekdays: [1, 2, 3, 4, 5] };

const between = (min: number, max: number, step = 1) =>
  fc.noBias(fc.integer({ min: min / step, max: max / step })).map(steps => steps * step);

const oneIn = (times: number) => between(1, times).map(draw => draw === 1);

const DRAWS = {
  dayOfYear: between(0, 364),
  age: between(13, 30),
  sex: fc.constantFrom('f', 'm'),
  heightCm: between(150, 200),
  bmi: between(17, 27),
  wake: between(5 * 60, 8 * 60 + 30, 30),
  schoolLunch: oneIn(3),
  rest: oneIn(4),
  minutes: between(30, 120, 10),
  startAfterWake: between(30, 12 * 60, 30),
  twoSessions: oneIn(5),
  intensity: fc.constantFrom(...INTENSITIES),
  game: oneIn(7),
  gameTomorrow: oneIn(7),
};

type Draw = {
  [Key in keyof typeof DRAWS]: (typeof DRAWS)[Key] extends fc.Arbitrary<infer Value>
    ? Value
    : never;
};

function workoutsOf(draw: Draw, date: string): Workout[] {
  const first = draw.wake + draw.startAfterWake;
  const starts = draw.twoSessions && first < 16 * 60 ? [first, first + 4 * 60] : [first];
  return starts.map((start, at) => ({
    id: `workout-${at}`,
    date,
    startTime: toTime(start),
    durationMin: draw.minutes / starts.length,
    type: 'Training',
    intensity: draw.intensity,
    game: draw.game,
    athleteId: 'athlete',
    seriesId: null,
    teamId: null,
    teamName: null,
    createdBy: null,
  }));
}

function dayFrom(draw: Draw): SeededDay {
  const date = shiftDate(`${YEAR}-01-01`, draw.dayOfYear);
  const birthDate = `${YEAR - draw.age}-01-01`;
  const basis = firstBasis({
    birthDate,
    sex: draw.sex,
    heightCm: draw.heightCm,
    weightKg: Math.round(draw.bmi * (draw.heightCm / 100) ** 2),
    wakeTime: toTime(draw.wake),
    routine: { wakeTimes: [], pins: draw.schoolLunch ? [SCHOOL_LUNCH] : [] },
    sweatMlPerHour: null,
    adjustments: null,
  });
  const record = { ...emptyRecord(date), workouts: draw.rest ? [] : workoutsOf(draw, date) };
  const stamp = { athleteId: 'athlete', computedAt: `${date}T00:00:00Z` };
  return {
    birthDate,
    basis,
    day: dayOf([basis], record, { ...stamp, gameTomorrow: draw.gameTomorrow }),
  };
}

const daysWith = (changes: Partial<typeof DRAWS>) =>
  fc.noBias(fc.record({ ...DRAWS, ...changes })).map(dayFrom);

/** A day of an athlete aged 13 to 30 with up to two hours of training. */
export const seededDay = daysWith({});

export const seededChildDay = daysWith({
  age: between(8, 12),
  heightCm: between(125, 155),
  bmi: between(15, 20),
});

/** A teenager's day with three hours of hard or moderate training. */
export const seededLongDay = daysWith({
  age: between(13, 18),
  rest: fc.constant(false),
  minutes: fc.constant(180),
  intensity: fc.constantFrom('moderate', 'high'),
});
