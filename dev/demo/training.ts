import { addTeamWorkout } from '@topoff/core/api/teamWorkouts';
import { addWorkout } from '@topoff/core/api/workouts';
import { daysBetween, earlierOf, mondayOf, shiftDate } from '@topoff/core/dates';
import { SCHOOL_DAYS } from '@topoff/core/plan/routine';
import { Refusal } from '@topoff/core/refusal';
import type { DateRange } from '@topoff/core/schemas/day';
import type { Intensity } from '@topoff/core/schemas/workout';
import { sha256 } from '../../server/src/services/secrets';
import { COACH, DIETITIAN, PARENT, RUNNER, SWIMMER } from './accounts';
import { JORDAN, LEO, MAYA, WEEKEND } from './athletes';
import type { Stage } from './stage';
import { ROWING_TEAM, SOCCER_TEAM, SWIM_TEAM } from './teams';

const TERM_DAYS = 12 * 7;
const BOOKED_AHEAD_DAYS = 3 * 7;
/** The person or team is gone or unlinked, or something else has been planned for that time. */
const CHANGED_BY_HAND = [403, 404, 409];

const CALENDARS = {
  swim: { route: addTeamWorkout, id: SWIM_TEAM.id, planner: COACH },
  soccer: { route: addTeamWorkout, id: SOCCER_TEAM.id, planner: DIETITIAN },
  rowing: { route: addTeamWorkout, id: ROWING_TEAM.id, planner: DIETITIAN },
  maya: { route: addWorkout, id: MAYA.id, planner: SWIMMER },
  jordan: { route: addWorkout, id: JORDAN.id, planner: RUNNER },
  leo: { route: addWorkout, id: LEO.id, planner: PARENT },
};

type Series = [
  calendar: keyof typeof CALENDARS,
  type: string,
  weekdays: number[],
  startTime: string,
  durationMin: number,
  intensity: Intensity,
  kind?: 'game',
];

const EVERY_WEEK: Series[] = [
  ['swim', 'Swim practice', SCHOOL_DAYS, '05:45', 75, 'high'],
  ['soccer', 'Soccer practice', [1, 2, 4, 5], '16:00', 75, 'moderate'],
  ['soccer', 'League match', [6], '15:00', 90, 'high', 'game'],
  ['rowing', 'On the water', [2, 4, 6, 7], '09:30', 90, 'high'],
  ['rowing', 'Weights', [1, 3], '17:00', 60, 'moderate'],
  ['maya', 'Dryland', [2, 4], '16:00', 45, 'low'],
  ['jordan', 'Easy run', [1, 4], '17:30', 45, 'moderate'],
  ['jordan', 'Track intervals', [2], '17:30', 60, 'high'],
  ['jordan', 'Strength', [6], '10:00', 40, 'low'],
  ['jordan', 'Long run', [7], '09:00', 130, 'moderate'],
  ['leo', 'Soccer practice', [1, 3], '16:30', 60, 'moderate'],
  ['leo', 'Soccer game', [6], '10:30', 50, 'moderate', 'game'],
];

const SWIM_MEET: Series = ['swim', 'Swim meet', WEEKEND, '10:30', 90, 'high', 'game'];

interface Booking extends DateRange {
  series: Series;
}

/** The id follows from the dates, and the routes ignore one that they have had, even if deleted. */
function book({ backAt, call, firstDay }: Stage, { series, from, to }: Booking) {
  const [calendar, type, weekdays, startTime, durationMin, intensity, kind] = series;
  const { route, id, planner } = CALENDARS[calendar];
  const details = { type, startTime, durationMin, intensity, game: kind === 'game' };
  const dates = { date: from, repeat: { weekdays, until: to } };
  const body = { id: sha256(`${id} ${type} ${from}`), ...details, ...dates };
  return backAt(earlierOf(from, firstDay), '04:00', () =>
    call(planner, route, { params: { id }, body }),
  );
}

function meetInWeekOf(date: string): Booking {
  const from = mondayOf(date);
  return { series: SWIM_MEET, from, to: shiftDate(from, 6) };
}

/** The terms, counted from the demo's first day, that the history and the next weeks fall in. */
function* termsSince(began: string, { firstDay, today }: Stage): Generator<Booking> {
  const termOn = (date: string) => Math.floor(daysBetween(began, date) / TERM_DAYS);
  const lastTerm = termOn(shiftDate(today, BOOKED_AHEAD_DAYS));
  for (let term = Math.max(0, termOn(firstDay)); term <= lastTerm; term++) {
    const from = shiftDate(began, term * TERM_DAYS);
    yield* EVERY_WEEK.map(series => ({ series, from, to: shiftDate(from, TERM_DAYS - 1) }));
  }
}

export async function bookFirstTraining(stage: Stage) {
  const meets = [shiftDate(stage.today, -21), stage.today].map(meetInWeekOf);
  for (const booking of [...termsSince(stage.firstDay, stage), ...meets])
    await book(stage, booking);
}

export async function bookFurtherTraining(stage: Stage, began: string) {
  for (const booking of [...termsSince(began, stage), meetInWeekOf(stage.today)]) {
    await book(stage, booking).catch(error => {
      if (!(error instanceof Refusal && CHANGED_BY_HAND.includes(error.status))) throw error;
    });
  }
}
