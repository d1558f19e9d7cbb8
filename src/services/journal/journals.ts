import { emptyRecord } from '@topoff/core/progress/day';
import type { DateRange, DayRecord } from '@topoff/core/schemas/day';
import { createStore } from 'zustand/vanilla';
import { createMemo } from '../memo';
import { createFiles } from './files';
import type { Outbox } from './outbox';
import { dayWith, idsIn, overlayOf } from './overlay';
import type { Replica } from './replica';

export type Journals = ReturnType<typeof createJournals>;

/** The journals as the user sees them: the replica, with the outbox laid over it. */
export function createJournals(replica: Replica, outbox: Outbox) {
  const overlay = (athleteId: string) => overlayOf(outbox.entries()).get(athleteId);
  const records = createMemo<DayRecord>();
  const { files, updateFiles } = createFiles(replica, outbox);

  const revision = createStore(() => 0);
  function announce() {
    updateFiles();
    revision.setState(count => count + 1);
  }
  replica.revision.subscribe(announce);
  outbox.store.subscribe(announce);

  /** Undefined until `load` has read it. */
  function record(athleteId: string, date: string) {
    const day = replica.day(athleteId, date);
    if (day === undefined) {
      return undefined;
    }
    const pending = overlay(athleteId);
    const changes = pending?.days.get(date) ?? [];
    // The outbox alone says where its items are, even one that another phone moved to this day.
    const overruled = day && pending ? idsIn(day).filter(id => pending.itemIds.has(id)) : [];
    return records(`${athleteId}/${date}`, [day, ...overruled, ...changes], () =>
      dayWith(day ?? emptyRecord(date), overruled, changes),
    );
  }

  const within =
    ({ from, to }: DateRange) =>
    (date: string) =>
      date >= from && date <= to;
  const load = (athleteId: string, range: DateRange) => replica.load(athleteId, within(range));

  /** The days of a range that have anything in them. Undefined until `load` has read them all. */
  function recordsIn(athleteId: string, range: DateRange) {
    const dates = [...replica.dates(athleteId), ...(overlay(athleteId)?.days.keys() ?? [])];
    const found = [...new Set(dates.filter(within(range)))]
      .sort()
      .map(date => record(athleteId, date));
    return found.every(day => day !== undefined) ? found : undefined;
  }

  const file = (athleteId: string) => files.getState().get(athleteId);

  return { revision, files, file, record, recordsIn, load };
}
