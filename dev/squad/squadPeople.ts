import type { ProfileInput } from '@topoff/core/schemas/profile';

const words = (text: string) => text.split(' ');

// First names alternate between women's and men's.
// The lists' lengths share no factor, so the first 1,480 names all differ.
const FIRST_NAMES = words(
  'Amara Ben Chloé Dev Elena Finn Grace Hiro Imani José Keira Liam Mei Noah Olivia Pablo Quinn ' +
    'Ravi Sofia Theo Uma Victor Willa Xavier Yara Zane Ana Caleb Dara Eli Farah Gabe Hana Isaac ' +
    'Jade Kofi Lena Mateo Nora Owen',
);
const LAST_NAMES = words(
  'Abbott Baker Chen Diaz Eriksen Foster García Haddad Ito Jensen Kim López Mensah Novak ' +
    "O'Brien Patel Qureshi Rossi Silva Tran Usman Vega Walker Xu Young Zimmer Ali Brooks Costa " +
    'Dunn Evans Flores Gupta Hughes Ivanov Jones Khan',
);

const TEAMS = [
  { sport: 'Swimming', startTime: '16:00' },
  { sport: 'Soccer', startTime: '15:30' },
  { sport: 'Rowing', startTime: '09:00' },
  { sport: 'Basketball', startTime: '19:00' },
  { sport: 'Track', startTime: '16:30' },
  { sport: 'Volleyball', startTime: '18:00' },
  { sport: 'Tennis', startTime: null },
  { sport: 'Lacrosse', startTime: '16:00' },
  { sport: 'Hockey', startTime: '20:00' },
  { sport: 'Softball', startTime: null },
];

/** The shares of the plan that an athlete eats and drinks. Null is not logging it. */
export interface Habit {
  eats: number | null;
  drinks: number | null;
  skipsLunch?: boolean;
  skipsRecovery?: boolean;
  /** Eats what the app suggests, rather than any meal of the right size. */
  followsMenu?: boolean;
  /** The odds that a meal is everyday food instead. */
  strays?: number;
  /** The odds that a meal goes unlogged, and that a whole day before yesterday does. */
  lapses?: number;
  daysOff?: number;
  /** What they log drinks by. A bottle if left out. */
  pourMl?: number;
}

const HABITS: Habit[] = [
  { eats: 0.4, drinks: 0.9, skipsLunch: true },
  { eats: null, drinks: null },
  { eats: 0.95, drinks: 0.1 },
  { eats: 1.1, drinks: null },
  ...Array.from({ length: 19 }, (_, at) => ({ eats: 1, drinks: 0.8 + at / 40 })),
];

export function inTurn<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('There is nothing to take turns among.');
  return item;
}

export function teamNumber(index: number) {
  const team = inTurn(TEAMS, index);
  const round = Math.floor(index / TEAMS.length);
  return { ...team, name: round === 0 ? team.sport : `${team.sport} ${round + 1}` };
}

export const personNumber = (index: number) => ({
  displayName: `${inTurn(FIRST_NAMES, index)} ${inTurn(LAST_NAMES, index)}`,
  sex: inTurn(['f', 'm'] as const, index),
});

/** The same college athlete for the same number, every time. */
export function athleteNumber(index: number, year: number) {
  const { displayName, sex } = personNumber(index);
  const body = {
    birthDate: `${year - 19 - (index % 4)}-01-15`,
    sex,
    heightCm: 162 + (index % 28),
    weightKg: 56 + (index % 28),
    level: 'competitive',
    wakeTime: '07:00',
  } satisfies Partial<ProfileInput>;
  return { displayName, body, habit: inTurn(HABITS, index) };
}
