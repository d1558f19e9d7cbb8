import { shiftDate } from '@topoff/core/dates';
import { SCHOOL_DAYS } from '@topoff/core/plan/routine';
import type { ProfileInput, Routine } from '@topoff/core/schemas/profile';
import { GLASS_ML } from '@topoff/core/units';
import { luckOf } from '../squad/luck';
import type { Habit } from '../squad/squadPeople';
import { RUNNER, SWIMMER, WAITING_CHILD } from './accounts';
import type { Stage } from './stage';

export interface DemoAthlete {
  id: string;
  displayName: string;
  age: number;
  habit: Habit;
  profile: Omit<ProfileInput, 'birthDate' | 'timeZone'>;
}

export const WEEKEND = [6, 7];

export const weekendsAt = (time: string) => WEEKEND.map(weekday => ({ weekday, time }));

export const dinnerAt = (time: string): Routine['pins'] => [
  { slot: 'dinner', time, weekdays: [...SCHOOL_DAYS, ...WEEKEND] },
];

export const SCHOOL_WEEK: Routine = {
  wakeTimes: weekendsAt('07:30'),
  pins: [{ slot: 'lunch', time: '11:40', weekdays: SCHOOL_DAYS }, ...dinnerAt('18:45')],
};

export const SWIM_WEEK: Routine = {
  ...SCHOOL_WEEK,
  pins: [{ slot: 'breakfast', time: '08:15', weekdays: SCHOOL_DAYS }, ...SCHOOL_WEEK.pins],
};

const KEEN = { eats: 1, followsMenu: true, pourMl: GLASS_ML, daysOff: 0.08 };

export const MAYA: DemoAthlete = {
  id: SWIMMER.id,
  displayName: SWIMMER.label,
  age: 15,
  habit: { ...KEEN, drinks: 0.85, strays: 0.35, lapses: 0.08 },
  profile: {
    sex: 'f',
    heightCm: 168,
    weightKg: 57,
    sport: 'Swimming',
    level: 'competitive',
    wakeTime: '05:00',
    routine: SWIM_WEEK,
    allergens: ['peanut'],
    bottlesMl: [500, 750],
  },
};

export const JORDAN: DemoAthlete = {
  id: RUNNER.id,
  displayName: RUNNER.label,
  age: 29,
  habit: { ...KEEN, drinks: 0.9, strays: 0.2, lapses: 0.06 },
  profile: {
    sex: 'm',
    heightCm: 177.8,
    weightKg: 68.04,
    sport: 'Running',
    level: 'competitive',
    wakeTime: '06:30',
    routine: {
      wakeTimes: [],
      pins: [{ slot: 'lunch', time: '12:30', weekdays: SCHOOL_DAYS }, ...dinnerAt('20:00')],
    },
    units: 'imperial',
    diets: ['vegan'],
    bottlesMl: [473, 946],
  },
};

export const LEO: DemoAthlete = {
  id: 'demo-leo',
  displayName: 'Leo Okafor',
  age: 9,
  habit: { ...KEEN, drinks: 0.8, strays: 0.5, lapses: 0.12 },
  profile: {
    sex: 'm',
    heightCm: 135,
    weightKg: 30,
    sport: 'Soccer',
    level: 'recreational',
    wakeTime: '07:00',
    routine: SCHOOL_WEEK,
    bottlesMl: [400],
  },
};

export const SAM: DemoAthlete = {
  id: WAITING_CHILD.id,
  displayName: WAITING_CHILD.label,
  age: 11,
  habit: { eats: null, drinks: null },
  profile: {
    sex: 'f',
    heightCm: 143,
    weightKg: 36,
    sport: 'Gymnastics',
    level: 'competitive',
    wakeTime: '07:00',
    guardianEmail: 'erin.porter@topoff.example',
  },
};

export function profileOf({ id, age, profile }: DemoAthlete, stage: Stage): ProfileInput {
  const daysOld = Math.round((age + luckOf(id).between('birthday', 0.1, 0.7)) * 365.25);
  return { ...profile, birthDate: shiftDate(stage.today, -daysOld), timeZone: stage.timeZone };
}
