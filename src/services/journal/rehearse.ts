import { END_OF_TIME, shiftDate } from '@topoff/core/dates';
import { nameOfSaved } from '@topoff/core/food/savedFoods';
import { assertNoClash } from '@topoff/core/journal/clashes';
import { withWakeTime } from '@topoff/core/journal/dayChoices';
import { editedDrinkLog, editedFoodLog, newDrinkLog, newFoodLog } from '@topoff/core/journal/logs';
import {
  assertOwnWorkout,
  editedOccurrences,
  newWorkouts,
  occurrencesInScope,
  without,
} from '@topoff/core/journal/occurrences';
import { editedProfile } from '@topoff/core/journal/profile';
import type { WriteContext } from '@topoff/core/journal/writeContext';
import { emptyRecord } from '@topoff/core/progress/day';
import { notFound } from '@topoff/core/refusal';
import type { DrinkLog, FoodLog } from '@topoff/core/schemas/logs';
import type { Athlete } from '@topoff/core/schemas/profile';
import type { User } from '@topoff/core/schemas/user';
import type { Workout, WorkoutScope } from '@topoff/core/schemas/workout';
import type { DayChange, OutboxEntry, Write } from '../../db/outbox';
import type { Journals } from './journals';

type Outcome = Pick<OutboxEntry, 'changes' | 'name'>;
type Item = FoodLog | DrinkLog | Workout;

interface Scene extends WriteContext {
  journals: Journals;
  athlete: Athlete;
  user: User;
}

// The phone's writes carry their own snapshots, so nothing is looked up in the catalog.
const noLookup = () => undefined;

function put(item: Item): DayChange {
  const { date } = item;
  if ('startTime' in item) {
    return { date, workouts: [item] };
  }
  return 'slot' in item ? { date, foodLogs: [item] } : { date, drinkLogs: [item] };
}

const nameOf = (item?: Item) => (item ? ('name' in item ? item.name : item.type) : null);

const putting = (items: Item[]): Outcome => ({ changes: items.map(put), name: nameOf(items[0]) });

/** The target goes even if it isn't found, since it may have moved to another day. */
function removing({ itemId, date }: { itemId: string; date: string }, found: Item[]): Outcome {
  const ids = new Set([itemId, ...found.map(item => item.id)]);
  return { changes: [...ids].map(removedId => ({ date, removedId })), name: nameOf(found[0]) };
}

async function recordsOf({ journals, athleteId }: Scene, from: string, to: string) {
  await journals.load(athleteId, { from, to });
  return journals.recordsIn(athleteId, { from, to }) ?? [];
}

const workoutsOf = async (scene: Scene, from: string, to: string) =>
  (await recordsOf(scene, from, to)).flatMap(day => day.workouts);

async function find(scene: Scene, { itemId, date }: { itemId: string; date: string }) {
  const [day] = await recordsOf(scene, date, date);
  const isIt = ({ id }: Item) => id === itemId;
  return {
    food: day?.foodLogs.find(isIt),
    drink: day?.drinkLogs.find(isIt),
    workout: day?.workouts.find(isIt),
  };
}

function present<Found>(item: Found | undefined, what: string): Found {
  if (!item) {
    throw notFound(what);
  }
  return item;
}

async function inScope(scene: Scene, target: Workout, scope: WorkoutScope) {
  assertOwnWorkout(target);
  const later = scope === 'following' ? await workoutsOf(scene, target.date, END_OF_TIME) : [];
  return occurrencesInScope(target, later, scope);
}

async function withoutClash(scene: Scene, planned: Workout[], dropped: Workout[] = []) {
  const dates = planned.map(workout => workout.date).sort();
  const [first = scene.today, last = first] = [dates[0], dates.at(-1)];
  const nearby = await workoutsOf(scene, shiftDate(first, -1), shiftDate(last, 1));
  assertNoClash(planned, without(nearby, dropped));
  return planned;
}

/** Runs a write through the server's own rules. Says what it will do, or throws their refusal. */
export async function rehearse(write: Write, scene: Scene): Promise<Outcome> {
  const { today, user, athlete } = scene;
  switch (write.kind) {
    case 'addFoodLog':
      return putting([newFoodLog(write.body, noLookup, scene)]);
    case 'addDrinkLog':
      return putting([newDrinkLog(write.body, noLookup, scene)]);
    case 'editFoodLog': {
      const log = present((await find(scene, write)).food, 'log');
      return putting([editedFoodLog(log, write.body, noLookup, today)]);
    }
    case 'editDrinkLog': {
      const log = present((await find(scene, write)).drink, 'log');
      return putting([editedDrinkLog(log, write.body, noLookup, today)]);
    }
    case 'deleteFoodLog':
    case 'deleteDrinkLog': {
      const { food, drink } = await find(scene, write);
      const log = food ?? drink;
      return removing(write, log ? [log] : []);
    }
    case 'addWorkout':
      return putting(await withoutClash(scene, newWorkouts(write.body, scene)));
    case 'editWorkout': {
      const target = present((await find(scene, write)).workout, 'workout');
      const before = await inScope(scene, target, write.body.scope);
      const { saved, dropped } = editedOccurrences(target, before, write.body, today);
      const { changes, name } = putting(await withoutClash(scene, saved, dropped));
      const removals = dropped.map(({ id, date }) => ({ date, removedId: id }));
      return { changes: [...changes, ...removals], name };
    }
    case 'deleteWorkout': {
      const { workout } = await find(scene, write);
      return removing(write, workout ? await inScope(scene, workout, write.query.scope) : []);
    }
    case 'setWakeTime': {
      const { date, wakeTime } = withWakeTime(emptyRecord(write.date), write.body, today);
      return { changes: [{ date, wakeTime }], name: null };
    }
    case 'setSwap':
      return { changes: [{ date: write.date, swap: write.body }], name: null };
    case 'editProfile': {
      const byParent = user.role === 'parent';
      const athleteEmail = byParent ? null : user.email;
      editedProfile(athlete, write.body, {
        today,
        byParent,
        athleteEmail,
        managed: athlete.managed,
      });
      return { changes: [], name: null };
    }
    case 'saveFood':
      return { changes: [], name: nameOfSaved(write.body.food) };
    case 'deleteSavedFood':
      return { changes: [], name: null };
  }
}
