import { getDay } from '@topoff/core/api/days';
import { addWorkout, listWorkouts } from '@topoff/core/api/workouts';
import type { WorkoutInput } from '@topoff/core/schemas/workout';
import { randomUUID } from 'node:crypto';
import type { Api, Person } from './api';
import { TODAY } from './test';

export const workoutBody = (details: Partial<WorkoutInput> = {}): WorkoutInput => ({
  id: randomUUID(),
  date: TODAY,
  startTime: '16:00',
  durationMin: 60,
  type: 'Swim',
  intensity: 'moderate',
  ...details,
});

/** An athlete's schedule as the server has it. */
export function scheduleOf(api: Api, athlete: Person) {
  const params = { id: athlete.id };
  const query = { from: '2027-01-01', to: '2028-12-31' };
  const workouts = async () => (await api.call(athlete, listWorkouts, { params, query })).items;
  return {
    workouts,
    starts: async () => (await workouts()).map(({ date, startTime }) => `${date} ${startTime}`),
    add: (details?: Partial<WorkoutInput>) =>
      api.call(athlete, addWorkout, { params, body: workoutBody(details) }),
    plan: async (date: string) =>
      (await api.call(athlete, getDay, { params: { ...params, date } })).plan,
  };
}
