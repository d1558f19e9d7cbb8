import { setSwap, setWakeTime } from '@topoff/core/api/days';
import { parseOrRefuse } from '@topoff/core/refusal';
import {
  drinkLogInputSchema,
  drinkLogPatchSchema,
  foodLogInputSchema,
  foodLogPatchSchema,
  savedFoodSchema,
  type DrinkLog,
  type FoodLog,
  type Helping,
  type SavedFood,
} from '@topoff/core/schemas/logs';
import { profilePatchSchema, type Profile } from '@topoff/core/schemas/profile';
import {
  workoutInputSchema,
  workoutPatchSchema,
  type WorkoutInput,
  type WorkoutPatch,
  type WorkoutScope,
} from '@topoff/core/schemas/workout';
import type { Write } from '../../db/outbox';
import { newId } from '../newId';
import type { Moment } from './checker';
import type { Writer } from './writer';

export type FoodDraft = Helping & Pick<FoodLog, 'date' | 'slot'> & { slotKey?: string };
export type DrinkDraft = Pick<DrinkLog, 'date' | 'beverageId' | 'beverage' | 'volumeMl'>;
export type Undo = () => Promise<void>;

interface Item {
  id: string;
  date: string;
}

const targetOf = ({ id, date }: Item) => ({ itemId: id, date });

const LOG_WRITES = {
  food: {
    add: (log: object): Write => ({
      kind: 'addFoodLog',
      body: parseOrRefuse(foodLogInputSchema, log),
    }),
    remove: (log: Item): Write => ({ kind: 'deleteFoodLog', ...targetOf(log) }),
  },
  drink: {
    add: (log: object): Write => ({
      kind: 'addDrinkLog',
      body: parseOrRefuse(drinkLogInputSchema, log),
    }),
    remove: (log: Item): Write => ({ kind: 'deleteDrinkLog', ...targetOf(log) }),
  },
};
type LogKind = keyof typeof LOG_WRITES;

/** Every change to one athlete's journal. Each ends once it is saved, or throws a `Refusal`. */
export function journalActions(writer: Writer, athleteId: string) {
  const write = (compose: (moment: Moment) => Write) => writer(athleteId, at => [compose(at)]);
  const edit = (patch: object, { madeOn }: Moment) => ({ ...patch, madeOn, editId: newId() });
  const withNewIds = (logs: readonly { date: string }[]) => logs.map(l => ({ ...l, id: newId() }));

  const add = (kind: LogKind, logs: readonly (Item & { loggedAt?: string })[]) =>
    writer(athleteId, ({ now, madeOn }) =>
      logs.map((log, index) => {
        // A millisecond apart, so that things logged together stay in their order.
        const loggedAt = log.loggedAt ?? new Date(now - (logs.length - 1 - index)).toISOString();
        return LOG_WRITES[kind].add({ ...log, loggedAt, madeOn });
      }),
    );

  const remove = (kind: LogKind, logs: readonly Item[]) =>
    writer(athleteId, () => logs.map(LOG_WRITES[kind].remove));

  async function addLogs(kind: LogKind, drafts: readonly { date: string }[]): Promise<Undo> {
    // A draft may be a copy of an earlier log, whose time must not come along.
    const logs = withNewIds(drafts).map(log => ({ ...log, loggedAt: undefined }));
    await add(kind, logs);
    return () => remove(kind, logs);
  }

  async function deleteLogs(kind: LogKind, logs: readonly Item[]): Promise<Undo> {
    await remove(kind, logs);
    // A deleted id stays deleted, so the logs come back under new ones.
    const copies = withNewIds(logs);
    return () => add(kind, copies);
  }

  return {
    logFood: (...drafts: FoodDraft[]) => addLogs('food', drafts),
    logDrink: (...drafts: DrinkDraft[]) => addLogs('drink', drafts),
    deleteFoodLog: (...logs: FoodLog[]) => deleteLogs('food', logs),
    deleteDrinkLog: (...logs: DrinkLog[]) => deleteLogs('drink', logs),

    editFoodLog: (log: Item, patch: Partial<FoodDraft>) =>
      write(at => ({
        kind: 'editFoodLog',
        ...targetOf(log),
        body: parseOrRefuse(foodLogPatchSchema, edit(patch, at)),
      })),

    editDrinkLog: (log: Item, patch: Partial<DrinkDraft>) =>
      write(at => ({
        kind: 'editDrinkLog',
        ...targetOf(log),
        body: parseOrRefuse(drinkLogPatchSchema, edit(patch, at)),
      })),

    /** Staff's forms pass an `id` of their own, so that saving again after a failure adds one. */
    addWorkout: (input: Omit<WorkoutInput, 'id' | 'madeOn'>, id = newId()) =>
      write(({ madeOn }) => ({
        kind: 'addWorkout',
        body: parseOrRefuse(workoutInputSchema, { ...input, id, madeOn }),
      })),

    editWorkout: (workout: Item, patch: Omit<WorkoutPatch, 'madeOn' | 'editId'>) =>
      write(at => ({
        kind: 'editWorkout',
        ...targetOf(workout),
        body: parseOrRefuse(workoutPatchSchema, edit(patch, at)),
      })),

    deleteWorkout: (workout: Item, scope?: WorkoutScope) =>
      write(({ madeOn }) => ({
        kind: 'deleteWorkout',
        ...targetOf(workout),
        query: { scope, madeOn },
      })),

    editProfile: (patch: Partial<Profile>) =>
      write(at => ({
        kind: 'editProfile',
        body: parseOrRefuse(profilePatchSchema, edit(patch, at)),
      })),

    /** Null returns the date to the routine. */
    setWakeTime: (date: string, wakeTime: string | null) =>
      write(at => ({
        kind: 'setWakeTime',
        date,
        body: parseOrRefuse(setWakeTime.body, edit({ wakeTime }, at)),
      })),

    /** Null returns the slot to its own suggestion. */
    setSwap: (date: string, slotKey: string, mealId: string | null) =>
      write(at => ({
        kind: 'setSwap',
        date,
        body: parseOrRefuse(setSwap.body, edit({ slotKey, mealId }, at)),
      })),

    /** Creates it, or replaces the one with its id. */
    saveFood: (food: SavedFood) =>
      write(() => ({
        kind: 'saveFood',
        body: { food: parseOrRefuse(savedFoodSchema, food), editId: newId() },
      })),

    deleteSavedFood: (id: string) => write(() => ({ kind: 'deleteSavedFood', itemId: id })),
  };
}
