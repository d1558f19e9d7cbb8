import { shiftDate } from '../dates';
import type { PlannedDay } from '../food/occasions';
import type { Eater } from '../food/restrictions';
import { planDay } from '../plan/planDay';
import type { PlannedWorkout } from '../plan/schedule';
import type { DayKind } from '../schemas/day';
import type { PlanFacts } from '../schemas/profile';

export const REFERENCE_WEIGHT_KG = 60;

/** A minor, so that what is suggested for her suits athletes of any age. */
const AGE_IN_DAYS = 17 * 366;

const SESSION = { id: 'session', durationMin: 90, intensity: 'high' } as const;

/** Each leaves the day with exactly one of every slot. */
const WORKOUTS: Record<DayKind, PlannedWorkout[]> = {
  rest: [],
  training: [{ ...SESSION, startTime: '16:00', game: false }],
  game: [{ ...SESSION, startTime: '15:00', game: true }],
};

/** The athlete and the day whose targets a template is built against. */
export function referenceDay(kind: DayKind, date: string): { eater: Eater; day: PlannedDay } {
  const eater: Eater & PlanFacts = {
    birthDate: shiftDate(date, -AGE_IN_DAYS),
    sex: 'f',
    heightCm: 168,
    weightKg: REFERENCE_WEIGHT_KG,
    wakeTime: '07:00',
    routine: { wakeTimes: [], pins: [] },
    sweatMlPerHour: null,
    adjustments: null,
    allergens: [],
    diets: [],
  };
  const workouts = WORKOUTS[kind];
  const plan = planDay(eater, { date, workouts }, { athleteId: '', computedAt: '' });
  return { eater, day: { plan, workouts, gameTomorrow: false } };
}
