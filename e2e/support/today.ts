import { expect } from '@playwright/test';
import { getDay } from '@topoff/core/api/days';
import { addDrinkLog } from '@topoff/core/api/logs';
import { addWorkout } from '@topoff/core/api/workouts';
import type { WorkoutInput } from '@topoff/core/schemas/workout';
import { randomUUID } from 'node:crypto';
import type { Api, Person } from './api';
import type { Phone } from './Phone';
import { workoutBody } from './schedule';
import { TODAY } from './test';

export const GLASS = 'Add a glass of water';

export const SWIM = {
  date: TODAY,
  startTime: '16:00',
  durationMin: 90,
  type: 'Swim practice',
  intensity: 'high',
} as const;

/** One athlete's journal as the server has it. */
export function journalOf(api: Api, person: Person, id = person.id) {
  const day = (date = TODAY) => api.call(person, getDay, { params: { id, date } });
  return {
    day,
    waterMl: async (date = TODAY) => (await day(date)).drinkLogs.map(log => log.waterMl),
    train: (workout: Partial<WorkoutInput> = {}) =>
      api.call(person, addWorkout, {
        params: { id },
        body: workoutBody({ ...SWIM, ...workout }),
      }),
    drink: (beverageId: string, volumeMl: number, date = TODAY) =>
      api.call(person, addDrinkLog, {
        params: { id },
        body: { id: randomUUID(), date, beverageId, volumeMl },
      }),
  };
}

export const expectGlasses = (phone: Phone, drunk: number, goal = 8) =>
  expect(phone.text(`${drunk} of ${goal} glasses`)).toBeVisible();

export const expectDay = (phone: Phone, day: string) =>
  expect(phone.control('button', `Day: ${day}`)).toBeVisible();
