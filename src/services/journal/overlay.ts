import { revisedBases } from '@topoff/core/journal/bases';
import { withSwap } from '@topoff/core/journal/dayChoices';
import { definedOf } from '@topoff/core/journal/writeContext';
import type { DayRecord } from '@topoff/core/schemas/day';
import { profileSchema } from '@topoff/core/schemas/profile';
import type { AthleteFile } from '@topoff/core/schemas/sync';
import type { DayChange, OutboxEntry } from '../../db/outbox';

const PROFILE_KEYS = profileSchema.keyof().options;

/** One order for the server's items and the phone's, so that no row moves when it syncs. */
function listWith<Item extends { id: string }>(
  items: readonly Item[],
  changes: readonly DayChange[],
  putBy: (change: DayChange) => readonly Item[] | undefined,
  timeOf: (item: Item) => string,
): Item[] {
  const byId = new Map(items.map(item => [item.id, item]));
  for (const change of changes) {
    if (change.removedId) {
      byId.delete(change.removedId);
    }
    putBy(change)?.forEach(item => byId.set(item.id, item));
  }
  return [...byId.values()].sort((a, b) => (timeOf(a) + a.id < timeOf(b) + b.id ? -1 : 1));
}

export function dayWith(day: DayRecord, changes: readonly DayChange[]): DayRecord {
  const loggedAt = (log: { loggedAt: string }) => log.loggedAt;
  const startTime = (workout: { startTime: string }) => workout.startTime;
  const lastWake = changes.filter(change => change.wakeTime !== undefined).at(-1) ?? day;
  return {
    ...changes.flatMap(change => change.swap ?? []).reduce(withSwap, day),
    wakeTime: lastWake.wakeTime ?? null,
    workouts: listWith(day.workouts, changes, change => change.workouts, startTime),
    foodLogs: listWith(day.foodLogs, changes, change => change.foodLogs, loggedAt),
    drinkLogs: listWith(day.drinkLogs, changes, change => change.drinkLogs, loggedAt),
  };
}

export function fileWith(file: AthleteFile, { write, madeOn }: OutboxEntry): AthleteFile {
  const savedExcept = (id: string) => file.savedFoods.filter(food => food.id !== id);
  switch (write.kind) {
    case 'editProfile':
      return {
        ...file,
        athlete: { ...file.athlete, ...definedOf(write.body, PROFILE_KEYS) },
        bases: revisedBases(file.bases, write.body, madeOn),
      };
    case 'saveFood':
      return { ...file, savedFoods: [...savedExcept(write.body.food.id), write.body.food] };
    case 'deleteSavedFood':
      return { ...file, savedFoods: savedExcept(write.itemId) };
    default:
      return file;
  }
}
