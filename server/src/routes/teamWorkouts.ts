import {
  addTeamWorkout,
  cancelTeamWorkout,
  editTeamWorkout,
  getTeamWorkout,
  previewTeamWorkout,
  previewTeamWorkoutEdit,
  setExcused,
} from '@topoff/core/api/teamWorkouts';
import type { Api } from '../http/mount';
import { excuse, readAttendance } from '../services/teams/attendance';
import { cancelWorkouts, previewChange, saveChange } from '../services/teams/schedule';

export function teamWorkoutRoutes({ mount, context }: Api): void {
  mount(addTeamWorkout, ({ actor, params, body }) =>
    saveChange(context, actor, params.id, { add: body }),
  );
  mount(previewTeamWorkout, ({ actor, params, body }) =>
    previewChange(context, actor, params.id, { add: body }),
  );
  mount(getTeamWorkout, ({ actor, params }) => readAttendance(context, actor, params));
  mount(editTeamWorkout, ({ actor, params, body }) =>
    saveChange(context, actor, params.id, { workoutId: params.itemId, patch: body }),
  );
  mount(previewTeamWorkoutEdit, ({ actor, params, body }) =>
    previewChange(context, actor, params.id, { workoutId: params.itemId, patch: body }),
  );
  mount(cancelTeamWorkout, ({ actor, params, query }) =>
    cancelWorkouts(context, actor, params, query.scope),
  );
  mount(setExcused, async ({ actor, params, body }) => {
    await excuse(context, actor, params, body.excused);
    return readAttendance(context, actor, params);
  });
}
