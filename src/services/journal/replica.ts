import type { DayRecord } from '@topoff/core/schemas/day';
import type { AthleteFile, JournalUpdate } from '@topoff/core/schemas/sync';
import { createStore } from 'zustand/vanilla';
import {
  readDays,
  readJournalHead,
  removeDays,
  removeJournal,
  saveJournal,
} from '../../db/journals';
import type { JsonStore } from '../../db/jsonStore';

export type Replica = Awaited<ReturnType<typeof openReplica>>;

const newCopy = (cursor: string, file: AthleteFile, dates: readonly string[] = []) => ({
  cursor,
  file,
  /** The days that the server has. */
  dates: new Set(dates),
  /** Those read so far. Null marks one that the store lost. */
  days: new Map<string, DayRecord | null>(),
  /** Those that the store had no room for. Null when it has everything. */
  unsaved: null as Map<string, DayRecord> | null,
  /** During a refill, the days still shown that the server has yet to send again. */
  unconfirmed: new Set<string>(),
  needsRefill: false,
});
type Copy = ReturnType<typeof newCopy>;

/** The phone's copy of journals as the server last sent them. Days are read when first needed. */
export async function openReplica(
  cache: JsonStore,
  athleteIds: readonly string[],
  onDamage: () => void,
) {
  const copies = new Map<string, Copy>();
  const revision = createStore(() => 0);
  const announce = () => revision.setState(count => count + 1);

  await Promise.all(
    athleteIds.map(async athleteId => {
      const head = await readJournalHead(cache, athleteId);
      if (head) {
        copies.set(athleteId, newCopy(head.cursor, head.file, head.dates));
      }
    }),
  );

  async function save(athleteId: string, copy: Copy) {
    const { cursor, file, unsaved } = copy;
    if (unsaved) {
      const dates = [...copy.dates].filter(date => !copy.unconfirmed.has(date));
      if (await saveJournal(cache, athleteId, { cursor, file, dates }, [...unsaved.values()])) {
        copy.unsaved = null;
      }
    }
    return copy.unsaved === null;
  }

  return {
    revision,
    athleteIds: () => [...copies.keys()].sort(),
    file: (athleteId: string) => copies.get(athleteId)?.file,

    /** Null for a day with nothing in it, and undefined for one that `load` has yet to read. */
    day(athleteId: string, date: string) {
      const copy = copies.get(athleteId);
      return copy?.dates.has(date) ? copy.days.get(date) : null;
    },

    async load(athleteId: string, wanted: (date: string) => boolean) {
      const copy = copies.get(athleteId);
      const dates = [...(copy?.dates ?? [])].filter(date => wanted(date) && !copy?.days.has(date));
      if (!copy || dates.length === 0) {
        return;
      }
      const stored = await readDays(cache, athleteId, dates);
      // A pull may have brought newer ones in the meantime.
      const missing = dates.filter(date => copy.dates.has(date) && !copy.days.has(date));
      missing.forEach(date => copy.days.set(date, stored.get(date) ?? null));
      if (missing.some(date => !stored.has(date)) && copies.has(athleteId)) {
        copy.needsRefill = true;
        onDamage();
      }
      announce();
    },

    dates: (athleteId: string) => [...(copies.get(athleteId)?.dates ?? [])],

    /** A journal with no cursor is sent from its start. */
    cursors: () =>
      [...copies]
        .filter(([, copy]) => !copy.needsRefill)
        .map(([athleteId, { cursor }]) => ({ athleteId, cursor })),

    async apply({ athleteId, cursor, file, days, more }: JournalUpdate, fromStart: boolean) {
      // A journal that was dropped while this reply was under way stays dropped.
      const copy = copies.get(athleteId) ?? (fromStart && file && newCopy(cursor, file));
      if (!copy) {
        return;
      }
      copies.set(athleteId, copy);
      if (fromStart) {
        copy.unconfirmed = new Set(copy.dates);
        copy.needsRefill = false;
      }
      copy.cursor = cursor;
      copy.file = file ?? copy.file;
      copy.unsaved ??= new Map();
      for (const day of days) {
        copy.dates.add(day.date);
        copy.days.set(day.date, day);
        copy.unsaved.set(day.date, day);
        copy.unconfirmed.delete(day.date);
      }
      const gone = more ? [] : [...copy.unconfirmed];
      for (const holder of [copy.dates, copy.days, copy.unsaved, copy.unconfirmed]) {
        gone.forEach(date => holder.delete(date));
      }
      announce();
      await removeDays(cache, athleteId, gone);
    },

    /** Stores whatever isn't stored yet, and says whether it all is now. */
    async save() {
      const saved = await Promise.all([...copies].map(([id, copy]) => save(id, copy)));
      return saved.every(Boolean);
    },

    async drop(athleteId: string) {
      if (copies.delete(athleteId)) {
        announce();
      }
      await removeJournal(cache, athleteId);
    },
  };
}
