import { toTime } from '@topoff/core/dates';
import type { DaySummary } from '@topoff/core/schemas/day';
import type { DrinkLog, FoodLog } from '@topoff/core/schemas/logs';
import type { ExportQuery } from '@topoff/core/schemas/report';
import { loggedPercentsOf } from '@topoff/core/staff/week';
import { basisOn } from '@topoff/core/journal/bases';
import { mealTimes } from '@topoff/core/plan/mealTimes';
import { keyForLog } from '@topoff/core/plan/slotKeys';
import { waterOf } from '@topoff/core/progress/intake';
import { GLASS_ML } from '@topoff/core/units';
import { wallClockIn } from '../../clock';
import type { Span } from '../../store/days';
import type { Repositories } from '../../store/store';
import { athleteIdsOf } from '../access';
import { summarize } from '../journal/history';

/** What wasn't logged is an empty cell, which a spreadsheet's average leaves out. */
type Cell = string | number | null | undefined;

interface Sheet {
  headings: string[];
  /** A few hundred rows' worth, which bounds the memory that an export takes. */
  daysPerRead: number;
  /** The rows of each athlete. */
  read(store: Repositories, spans: Span[]): Promise<Map<string, Cell[][]>>;
}

function sheetOf<Row>(
  read: (store: Repositories, spans: Span[]) => Promise<Map<string, Row[]>>,
  daysPerRead: number,
  columns: Record<string, (row: Row) => Cell>,
): Sheet {
  const readers = Object.values(columns);
  const cellsOf = (row: Row) => readers.map(readCell => readCell(row));
  return {
    headings: Object.keys(columns),
    daysPerRead,
    read: async (store, spans) =>
      new Map([...(await read(store, spans))].map(([id, rows]) => [id, rows.map(cellsOf)])),
  };
}

const totals = sheetOf<DaySummary>(summarize, 300, {
  Date: day => day.date,
  Day: day => day.kind,
  'Energy (kcal)': day => day.eaten?.kcal,
  'Energy target (kcal)': day => day.target.kcal,
  'Energy (%)': day => loggedPercentsOf(day).kcalPct,
  'Carbs (g)': day => day.eaten?.carbG,
  'Carbs target (g)': day => day.target.carbG,
  'Protein (g)': day => day.eaten?.proteinG,
  'Protein target (g)': day => day.target.proteinG,
  'Fat (g)': day => day.eaten?.fatG,
  'Fat target (g)': day => day.target.fatG,
  'Water (ml)': day => day.waterMl,
  'Water target (ml)': day => day.target.waterGlasses * GLASS_ML,
  'Water (%)': day => loggedPercentsOf(day).waterPct,
  'Meals logged': day => day.mealsLogged,
  'Meals planned': day => day.mealsPlanned,
});

interface LogRow {
  log: FoodLog | DrinkLog;
  meal: string | undefined;
  timeZone: string;
}

async function readLogs(store: Repositories, spans: Span[]): Promise<Map<string, LogRow[]>> {
  const [outlines, journals] = await Promise.all([
    store.journals.outlines(athleteIdsOf(spans)),
    store.journals.records(spans),
  ]);
  const zones = new Map(outlines.map(({ athleteId, timeZone }) => [athleteId, timeZone]));
  return new Map(
    journals.map(({ athleteId, bases, days }) => {
      const timeZone = zones.get(athleteId) ?? 'UTC';
      const rows = days.flatMap(day => {
        const meals = mealTimes(basisOn(bases, day.date), day);
        const mealOf = ({ slotKey }: FoodLog) => {
          const meal = meals.find(({ key }) => key === keyForLog(meals, slotKey));
          return meal?.purpose === 'refuel' ? meal.purpose : meal?.slot;
        };
        return [
          ...day.foodLogs.map(log => ({ log, meal: mealOf(log), timeZone })),
          ...day.drinkLogs.map(log => ({ log, meal: 'drink', timeZone })),
        ].sort((a, b) => Date.parse(a.log.loggedAt) - Date.parse(b.log.loggedAt));
      });
      return [athleteId, rows];
    }),
  );
}

const logs = sheetOf<LogRow>(readLogs, 56, {
  Date: ({ log }) => log.date,
  Meal: row => row.meal,
  Item: ({ log }) => log.name,
  Servings: ({ log }) => ('servings' in log ? log.servings : null),
  'Volume (ml)': ({ log }) => ('volumeMl' in log ? log.volumeMl : null),
  'Energy (kcal)': ({ log }) => log.kcal,
  'Carbs (g)': ({ log }) => log.carbG,
  'Protein (g)': ({ log }) => log.proteinG,
  'Fat (g)': ({ log }) => log.fatG,
  'Water (ml)': ({ log }) => waterOf(log),
  'Logged at': ({ log, timeZone }) => {
    const { date, minute } = wallClockIn(timeZone, new Date(log.loggedAt));
    return `${date} ${toTime(minute)}`;
  },
});

export const SHEETS: Record<ExportQuery['kind'], Sheet> = { totals, logs };
