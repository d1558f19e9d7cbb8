import { setSwap, setWakeTime } from '@topoff/core/api/days';
import {
  addDrinkLog,
  addFoodLog,
  editDrinkLog,
  editFoodLog,
  saveFood,
} from '@topoff/core/api/logs';
import { editProfile } from '@topoff/core/api/profile';
import { addWorkout, deleteWorkout, editWorkout } from '@topoff/core/api/workouts';
import { dayRecordSchema } from '@topoff/core/schemas/day';
import { dateSchema, idSchema } from '@topoff/core/schemas/fields';
import { z } from 'zod';
import type { JsonStore } from './jsonStore';

const PREFIX = 'outbox/';

const kind = <const Kind extends string, Shape extends z.ZodRawShape>(name: Kind, shape: Shape) =>
  z.object({ kind: z.literal(name), ...shape });

/** An existing item, and the day on which the phone has it. */
const item = { itemId: idSchema, date: dateSchema };

/** A request that can wait for a network, named after its route. */
const writeSchema = z.discriminatedUnion('kind', [
  kind('addFoodLog', { body: addFoodLog.body }),
  kind('editFoodLog', { ...item, body: editFoodLog.body }),
  kind('deleteFoodLog', item),
  kind('addDrinkLog', { body: addDrinkLog.body }),
  kind('editDrinkLog', { ...item, body: editDrinkLog.body }),
  kind('deleteDrinkLog', item),
  kind('addWorkout', { body: addWorkout.body }),
  kind('editWorkout', { ...item, body: editWorkout.body }),
  kind('deleteWorkout', { ...item, query: deleteWorkout.query }),
  kind('setWakeTime', { date: dateSchema, body: setWakeTime.body }),
  kind('setSwap', { date: dateSchema, body: setSwap.body }),
  kind('editProfile', { body: editProfile.body }),
  kind('saveFood', { body: saveFood.body }),
  kind('deleteSavedFood', { itemId: idSchema }),
]);
export type Write = z.infer<typeof writeSchema>;

/** What a write does to one day. Laying it over a day that already has it changes nothing. */
const dayChangeSchema = dayRecordSchema
  .pick({ wakeTime: true, workouts: true, foodLogs: true, drinkLogs: true })
  .extend({ removedId: z.string(), swap: setSwap.body })
  .partial()
  .extend({ date: z.string() });
export type DayChange = z.infer<typeof dayChangeSchema>;

const entrySchema = z.object({
  id: z.string(),
  position: z.number(),
  athleteId: z.string(),
  /** The athlete's date when it was made. */
  madeOn: z.string(),
  write: writeSchema,
  changes: z.array(dayChangeSchema),
  /** The food, drink or workout that it concerns, in the user's words. */
  name: z.string().nullable(),
  /** An accepted write stays until a pull has brought its result, so that nothing flickers. */
  state: z.enum(['waiting', 'accepted', 'refused']),
  refusal: z.object({ status: z.number(), code: z.string(), message: z.string() }).optional(),
});
export type OutboxEntry = z.infer<typeof entrySchema>;

export async function readOutbox(own: JsonStore) {
  const { values, garbled } = await own.readMany(await own.keys(PREFIX), entrySchema);
  return {
    entries: [...values.values()].sort((a, b) => a.position - b.position),
    garbledIds: garbled.map(key => key.slice(PREFIX.length)),
  };
}

export const saveEntries = (own: JsonStore, entries: readonly OutboxEntry[]) =>
  own.write(Object.fromEntries(entries.map(entry => [PREFIX + entry.id, entry])));

export const removeEntries = (own: JsonStore, ids: readonly string[]) =>
  own.remove(ids.map(id => PREFIX + id));
