import { addWorkout, deleteWorkout, editWorkout, listWorkouts } from '@topoff/core/api/workouts';
import type { Api } from '../http/mount';
import { cancelWorkout, changeWorkout, planWorkout } from '../services/journal/workouts';

export function workoutRoutes({ mount, context }: Api): void {
  mount(listWorkouts, async ({ params, query }) => ({
    items: await context.store.workouts.inSpans([{ athleteId: params.id, ...query }]),
  }));
  mount(addWorkout, call => planWorkout(context, call, call.body));
  mount(editWorkout, call => changeWorkout(context, call, call.params.itemId, call.body));
  mount(deleteWorkout, call => cancelWorkout(context, call, call.params.itemId, call.query.scope));
}
