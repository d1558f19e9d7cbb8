import {
  addDrinkLog,
  addFoodLog,
  deleteDrinkLog,
  deleteFoodLog,
  deleteSavedFood,
  editDrinkLog,
  editFoodLog,
  saveFood,
} from '@topoff/core/api/logs';
import { editedDrinkLog, editedFoodLog, newDrinkLog, newFoodLog } from '@topoff/core/journal/logs';
import type { Api } from '../http/mount';
import { addLog, deleteLog, editLog } from '../services/journal/logs';
import { forgetFood, keepFood } from '../services/journal/savedFoods';

export function logRoutes({ mount, context }: Api): void {
  const catalog = context.catalog.current;

  mount(addFoodLog, call =>
    addLog(context, call, 'food', call.body.id, write =>
      newFoodLog(call.body, catalog().item, write),
    ),
  );
  mount(editFoodLog, call => {
    const ids = { id: call.params.itemId, editId: call.body.editId };
    return editLog(context, call, 'food', ids, (log, today) =>
      editedFoodLog(log, call.body, catalog().item, today),
    );
  });
  mount(deleteFoodLog, call => deleteLog(context, call, 'food', call.params.itemId));

  mount(addDrinkLog, call =>
    addLog(context, call, 'drink', call.body.id, write =>
      newDrinkLog(call.body, catalog().beverage, write),
    ),
  );
  mount(editDrinkLog, call => {
    const ids = { id: call.params.itemId, editId: call.body.editId };
    return editLog(context, call, 'drink', ids, (log, today) =>
      editedDrinkLog(log, call.body, catalog().beverage, today),
    );
  });
  mount(deleteDrinkLog, call => deleteLog(context, call, 'drink', call.params.itemId));

  mount(saveFood, call => keepFood(context, call, call.body));
  mount(deleteSavedFood, call => forgetFood(context, call, call.params.itemId));
}
