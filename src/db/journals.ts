import { dayRecordSchema, type DayRecord } from '@topoff/core/schemas/day';
import { athleteFileSchema } from '@topoff/core/schemas/sync';
import { z } from 'zod';
import type { JsonStore } from './jsonStore';

const headSchema = z.object({
  cursor: z.string(),
  file: athleteFileSchema,
  /** The days that are stored, so that an empty day needs no read and a lost one is noticed. */
  dates: z.custom<string[]>(Array.isArray),
});
type JournalHead = z.infer<typeof headSchema>;

const prefixOf = (athleteId: string) => `journal/${athleteId}/`;
const headKey = (athleteId: string) => `${prefixOf(athleteId)}head`;
const dayKey = (athleteId: string, date: string) => prefixOf(athleteId) + date;

export const readJournalHead = (cache: JsonStore, athleteId: string) =>
  cache.read(headKey(athleteId), headSchema);

export async function readDays(cache: JsonStore, athleteId: string, dates: readonly string[]) {
  const keys = dates.map(date => dayKey(athleteId, date));
  const { values } = await cache.readMany(keys, dayRecordSchema);
  return new Map([...values.values()].map(day => [day.date, day]));
}

/** The cursor and the days that it covers are saved together or not at all. */
export function saveJournal(
  cache: JsonStore,
  athleteId: string,
  head: JournalHead,
  days: readonly DayRecord[],
) {
  return cache.write({
    [headKey(athleteId)]: head,
    ...Object.fromEntries(days.map(day => [dayKey(athleteId, day.date), day])),
  });
}

export const removeDays = (cache: JsonStore, athleteId: string, dates: readonly string[]) =>
  cache.remove(dates.map(date => dayKey(athleteId, date)));

export const removeJournal = async (cache: JsonStore, athleteId: string) =>
  cache.remove(await cache.keys(prefixOf(athleteId)));
