import type { saveFood } from '@topoff/core/api/logs';
import type { BodyOf } from '@topoff/core/api/route';
import type { Context } from '../../context';
import type { Caller } from '../access';
import { capReached, CAPS } from '../caps';
import { commitToAthlete } from '../commit';
import { isRepeatedEdit } from './replays';

const deletedMark = (id: string) => `saved-food:${id}`;

export const keepFood = (
  context: Context,
  caller: Caller,
  { food, editId }: BodyOf<typeof saveFood>,
) =>
  commitToAthlete(context, caller, async (tx, { athleteId }) => {
    const [deleted] = await tx.replays.find([athleteId], [deletedMark(food.id)]);
    if (deleted || (await isRepeatedEdit(tx, athleteId, editId))) {
      return;
    }
    const others = (await tx.savedFoods.list(athleteId)).filter(({ id }) => id !== food.id);
    if (others.length >= CAPS['saved foods']) {
      throw capReached('saved foods');
    }
    await tx.savedFoods.save(athleteId, food);
  });

export const forgetFood = (context: Context, caller: Caller, id: string) =>
  commitToAthlete(context, caller, async (tx, { athleteId }) => {
    await tx.replays.add([athleteId], [deletedMark(id)]);
    await tx.savedFoods.remove(athleteId, id);
  });
