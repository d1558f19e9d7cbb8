import { setSwap, setWakeTime } from '@topoff/core/api/days';
import * as logs from '@topoff/core/api/logs';
import { editProfile } from '@topoff/core/api/profile';
import { addWorkout, deleteWorkout, editWorkout } from '@topoff/core/api/workouts';
import type { Write } from '../../db/outbox';
import type { Api } from '../api/client';
import { hasCode } from '../api/failures';

const ROUTES = {
  ...logs,
  addWorkout,
  editWorkout,
  deleteWorkout,
  setWakeTime,
  setSwap,
  editProfile,
};

export const actionOf = (write: Write) => ROUTES[write.kind].action;

export const isDelete = (write: Write) => write.kind.startsWith('delete');

/** The log, workout or saved food that a write concerns. */
export function itemIdOf(write: Write): string | undefined {
  if ('itemId' in write) {
    return write.itemId;
  }
  if ('food' in write.body) {
    return write.body.food.id;
  }
  return 'id' in write.body ? write.body.id : undefined;
}

function request(api: Api, athleteId: string, write: Write): Promise<unknown> {
  const params = { id: athleteId, itemId: itemIdOf(write) ?? '' };
  switch (write.kind) {
    case 'addFoodLog':
      return api(logs.addFoodLog, { params, body: write.body });
    case 'editFoodLog':
      return api(logs.editFoodLog, { params, body: write.body });
    case 'addDrinkLog':
      return api(logs.addDrinkLog, { params, body: write.body });
    case 'editDrinkLog':
      return api(logs.editDrinkLog, { params, body: write.body });
    case 'saveFood':
      return api(logs.saveFood, { params, body: write.body });
    case 'deleteFoodLog':
    case 'deleteDrinkLog':
    case 'deleteSavedFood':
      return api(logs[write.kind], { params });
    case 'addWorkout':
      return api(addWorkout, { params, body: write.body });
    case 'editWorkout':
      return api(editWorkout, { params, body: write.body });
    case 'deleteWorkout':
      return api(deleteWorkout, { params, query: write.query });
    case 'setWakeTime':
      return api(setWakeTime, { params: { id: athleteId, date: write.date }, body: write.body });
    case 'setSwap':
      return api(setSwap, { params: { id: athleteId, date: write.date }, body: write.body });
    case 'editProfile':
      return api(editProfile, { params, body: write.body });
  }
}

export async function sendWrite(api: Api, athleteId: string, write: Write): Promise<void> {
  try {
    await request(api, athleteId, write);
  } catch (error) {
    const alreadyGone = isDelete(write) && hasCode(error, 'not_found');
    if (!alreadyGone) {
      throw error;
    }
  }
}
