import { withSwap } from '@topoff/core/journal/dayChoices';
import { oncePer } from '@topoff/core/oncePer';
import type { DayRecord } from '@topoff/core/schemas/day';
import type { DrinkLog, FoodLog } from '@topoff/core/schemas/logs';
import type { Workout } from '@topoff/core/schemas/workout';
import type { DayChange, OutboxEntry } from '../../db/outbox';

const newOverlay = () => ({
  entries: new Array<OutboxEntry>(),
  days: new Map<string, DayChange[]>(),
  /** Everything that the outbox adds, changes or deletes. */
  itemIds: new Set<string>(),
});

export const idsIn = ({ workouts = [], foodLogs = [], drinkLogs = [], removedId }: DayChange) =>
  removedId ? [removedId] : [...workouts, ...foodLogs, ...drinkLogs].map(item => item.id);

/** What the outbox does to each athlete's journal. Only the last write to an item counts. */
export const overlayOf = oncePer((entries: readonly OutboxEntry[]) => {
  const byAthlete = new Map<string, ReturnType<typeof newOverlay>>();
  for (const entry of entries.filter(({ state }) => state !== 'refused').reverse()) {
    const overlay = byAthlete.get(entry.athleteId) ?? newOverlay();
    byAthlete.set(entry.athleteId, overlay);
    overlay.entries.unshift(entry);
    for (const change of entry.changes) {
      const ids = idsIn(change);
      if (!ids.some(id => overlay.itemIds.has(id))) {
        overlay.days.set(change.date, [change, ...(overlay.days.get(change.date) ?? [])]);
        ids.forEach(id => overlay.itemIds.add(id));
      }
    }
  }
  return byAthlete;
});

/** The server's day without the items that the outbox overrules, and with the outbox's own. */
export function dayWith(
  day: DayRecord,
  overruledIds: readonly string[],
  changes: readonly DayChange[],
): DayRecord {
  /** In one order for the server's items and the phone's, so that no row moves when it syncs. */
  function merged<Item extends { id: string }>(
    listOf: (source: DayChange) => Item[] | undefined,
    timeOf: (item: Item) => string,
  ) {
    const kept = listOf(day)?.filter(item => !overruledIds.includes(item.id)) ?? [];
    return [...kept, ...changes.flatMap(change => listOf(change) ?? [])].sort((a, b) =>
      timeOf(a) + a.id < timeOf(b) + b.id ? -1 : 1,
    );
  }
  const loggedAt = (log: { loggedAt: string }) => log.loggedAt;
  const startTime = (workout: { startTime: string }) => workout.startTime;
  const lastWake = changes.filter(change => change.wakeTime !== undefined).at(-1) ?? day;
  return {
    ...changes.flatMap(change => change.swap ?? []).reduce(withSwap, day),
    wakeTime: lastWake.wakeTime ?? null,
    workouts: merged<Workout>(source => source.workouts, startTime),
    foodLogs: merged<FoodLog>(source => source.foodLogs, loggedAt),
    drinkLogs: merged<DrinkLog>(source => source.drinkLogs, loggedAt),
  };
}
