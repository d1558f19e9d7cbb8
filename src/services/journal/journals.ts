import { nameOfSaved } from '@topoff/core/food/savedFoods';
import { emptyRecord } from '@topoff/core/progress/day';
import type { DateRange, DayRecord } from '@topoff/core/schemas/day';
import type { AthleteFile } from '@topoff/core/schemas/sync';
import { createStore } from 'zustand/vanilla';
import { createMemo } from '../memo';
import type { Outbox } from './outbox';
import { dayWith, fileWith, idsIn, overlayOf } from './overlay';
import type { Replica } from './replica';

export type Journals = ReturnType<typeof createJournals>;

/** The journals as the user sees them: the replica, with the outbox laid over it. */
export function createJournals(replica: Replica, outbox: Outbox) {
  const revision = createStore(() => 0);
  const announce = () => revision.setState(count => count + 1);
  replica.revision.subscribe(announce);
  outbox.store.subscribe(announce);

  const files = createMemo<AthleteFile>();
  const records = createMemo<DayRecord>();
  const overlay = (athleteId: string) => overlayOf(outbox.entries()).get(athleteId);

  function file(athleteId: string) {
    const held = replica.file(athleteId);
    const entries = overlay(athleteId)?.entries;
    return (
      held &&
      files(athleteId, [held, entries], () => {
        const { savedFoods, ...rest } = entries?.reduce(fileWith, held) ?? held;
        const byName = [...savedFoods].sort((a, b) => nameOfSaved(a).localeCompare(nameOfSaved(b)));
        return { ...rest, savedFoods: byName };
      })
    );
  }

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
    const dates = new Set([
      ...replica.dates(athleteId),
      ...(overlay(athleteId)?.days.keys() ?? []),
    ]);
    const found = [...dates]
      .filter(within(range))
      .sort()
      .map(date => record(athleteId, date));
    return found.every(day => day !== undefined) ? found : undefined;
  }

  return { revision, athleteIds: replica.athleteIds, file, record, recordsIn, load };
}
