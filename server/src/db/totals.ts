import { NO_INTAKE } from '@topoff/core/progress/intake';
import type { PlanBasis } from '@topoff/core/schemas/profile';
import type { Intensity } from '@topoff/core/schemas/workout';
import type { Span } from '../store/days';
import type { DayTotals, JournalRepository } from '../store/journals';
import { prepared, type Db } from './connection';
import { SPANS } from './days';
import { gathered } from './gathered';

// Tuples, because naming each value would double what PostgreSQL writes and Node reads.
interface TotalsRow {
  athleteId: string;
  bases: PlanBasis[] | null;
  wakeTimes: [date: string, wakeTime: string][] | null;
  workouts:
    | [
        date: string,
        id: string,
        startTime: string,
        durationMin: number,
        type: string,
        intensity: Intensity,
        game: boolean,
      ][]
    | null;
  sums:
    | [
        date: string,
        kcal: number,
        carbTenths: number,
        proteinTenths: number,
        fatTenths: number,
        waterMl: number | null,
        slotKeys: string | null,
      ][]
    | null;
}

function daysOf(row: TotalsRow): DayTotals[] {
  const days = new Map<string, DayTotals>();
  function dayOn(date: string): DayTotals {
    const day = days.get(date) ?? { date, wakeTime: null, workouts: [], intake: NO_INTAKE };
    days.set(date, day);
    return day;
  }
  for (const [date, kcal, carb, protein, fat, waterMl, slotKeys] of row.sums ?? []) {
    dayOn(date).intake = {
      kcal,
      carbG: carb / 10,
      proteinG: protein / 10,
      fatG: fat / 10,
      waterMl,
      slotKeys: slotKeys?.split(' ') ?? [],
    };
  }
  for (const [date, id, startTime, durationMin, type, intensity, game] of row.workouts ?? []) {
    dayOn(date).workouts.push({ id, startTime, durationMin, type, intensity, game });
  }
  for (const [date, wakeTime] of row.wakeTimes ?? []) {
    dayOn(date).wakeTime = wakeTime;
  }
  return [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** Null for an athlete with no profile. */
export const BASES_IN_SPAN = `(
  select json_agg(basis order by from_date) from plan_bases
  where athlete_id = span.athlete_id and from_date <= span.to_date and from_date >= (
    select max(from_date) from plan_bases
    where athlete_id = span.athlete_id and from_date <= span.from_date))`;

const IN_SPAN = 'athlete_id = span.athlete_id and date between span.from_date and span.to_date';

const selectTotals = prepared<{ totals: TotalsRow }>(`
    select json_build_object('athleteId', span.athlete_id, 'bases', ${BASES_IN_SPAN},
      'wakeTimes', (
       select json_agg(json_build_array(date, wake_time))
       from athlete_days where ${IN_SPAN} and wake_time is not null),
      'workouts', (
       select json_agg(json_build_array(date, id, start_time, duration_min, type, intensity, game))
       from workouts where ${IN_SPAN} and not deleted),
      'sums', (
       select json_agg(sums) from (
         select json_build_array(date, sum(kcal), sum(carb_tenths), sum(protein_tenths),
           sum(fat_tenths), sum(water_ml), string_agg(slot_key, ' ')) as sums
         from logs where ${IN_SPAN} group by date) days)) as totals
    from ${SPANS} order by place`);

export function totalsReaderOn(db: Db): JournalRepository['totals'] {
  const readRows = (spans: readonly Span[]) => selectTotals(db, JSON.stringify(spans));
  const readRow = gathered(readRows);
  return async spans => {
    const rows = await (spans.length > 1 ? readRows(spans) : Promise.all(spans.map(readRow)));
    return rows.flatMap(({ totals: row }) =>
      row.bases ? { athleteId: row.athleteId, bases: row.bases, days: daysOf(row) } : [],
    );
  };
}
