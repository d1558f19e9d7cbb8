import { scaleNutrients } from '../nutrients';
import { invalidField } from '../refusal';
import type { Slot } from '../schemas/catalog';
import type {
  BeverageFacts,
  DrinkLog,
  DrinkLogInput,
  DrinkLogPatch,
  FoodLog,
  FoodLogInput,
  FoodLogPatch,
  Serving,
} from '../schemas/logs';
import { judgedOn, type WriteContext } from './writeContext';

/** Finds a catalog entry by its id. */
export type Lookup<Entry> = (id: string) => Entry | undefined;

/** Keeps only what a log's snapshot holds. */
export function servingOf({
  name,
  servingDesc,
  metricDesc,
  kcal,
  carbG,
  proteinG,
  fatG,
  foodGroups,
  waterMl,
  contains,
}: Serving): Serving {
  const serving = { name, servingDesc, kcal, carbG, proteinG, fatG, foodGroups, contains };
  return { ...serving, ...(metricDesc && { metricDesc }), ...(!!waterMl && { waterMl }) };
}

function checkedDate(date: string, madeOn: string | undefined, today: string): string {
  if (date > today && date > judgedOn(today, madeOn)) {
    throw invalidField('date', 'log_in_future', "You can't log for a day that hasn't come yet.");
  }
  return date;
}

function found<Entry>(field: string, id: string | null | undefined, lookUp: Lookup<Entry>): Entry {
  const entry = id ? lookUp(id) : undefined;
  if (!entry) {
    throw invalidField(field, 'not_in_catalog', "That isn't in the catalog.");
  }
  return entry;
}

function placeIn(slot: Slot, slotKey: string = slot) {
  if (slotKey !== slot && !(slot === 'recovery' && slotKey.startsWith('recovery:'))) {
    throw invalidField('slotKey', 'wrong_slot_key', "The slot key doesn't belong to that slot.");
  }
  return { slot, slotKey };
}

function stamp(input: FoodLogInput | DrinkLogInput, context: WriteContext) {
  return {
    id: input.id,
    athleteId: context.athleteId,
    date: checkedDate(input.date, input.madeOn, context.today),
    // A phone whose clock runs fast must not leave a last-log time in the future.
    loggedAt: input.loggedAt
      ? new Date(Math.min(Date.parse(input.loggedAt), Date.parse(context.now))).toISOString()
      : context.now,
    loggedBy: context.actorId,
  };
}

function eaten(serving: Serving, servings: number) {
  return {
    name: serving.name,
    serving: servingOf(serving),
    servings,
    ...scaleNutrients(serving, servings),
  };
}

/** What a volume of a beverage adds to the day. */
export function poured(facts: BeverageFacts, volumeMl: number) {
  const { name, waterPct, kcalPer100ml, carbGPer100ml, proteinGPer100ml, fatGPer100ml } = facts;
  const per100ml = {
    kcal: kcalPer100ml,
    carbG: carbGPer100ml,
    proteinG: proteinGPer100ml,
    fatG: fatGPer100ml,
  };
  return {
    name,
    beverage: { name, waterPct, kcalPer100ml, carbGPer100ml, proteinGPer100ml, fatGPer100ml },
    volumeMl,
    waterMl: Math.round((volumeMl * waterPct) / 100),
    ...scaleNutrients(per100ml, volumeMl / 100),
  };
}

export function newFoodLog(
  input: FoodLogInput,
  lookUp: Lookup<Serving>,
  context: WriteContext,
): FoodLog {
  return Object.assign(
    stamp(input, context),
    placeIn(input.slot, input.slotKey),
    { mealId: input.mealId },
    eaten(input.serving ?? found('mealId', input.mealId, lookUp), input.servings),
  );
}

/** The snapshot stays unless the patch names another food. */
export function editedFoodLog(
  log: FoodLog,
  patch: FoodLogPatch,
  lookUp: Lookup<Serving>,
  today: string,
): FoodLog {
  const { mealId = log.mealId, slot = log.slot, servings = log.servings } = patch;
  const serving =
    patch.serving ?? (mealId === log.mealId ? log.serving : found('mealId', mealId, lookUp));
  return {
    ...log,
    date: patch.date ? checkedDate(patch.date, patch.madeOn, today) : log.date,
    ...placeIn(slot, patch.slotKey ?? (slot === log.slot ? log.slotKey : slot)),
    mealId,
    ...eaten(serving, servings),
  };
}

export function newDrinkLog(
  input: DrinkLogInput,
  lookUp: Lookup<BeverageFacts>,
  context: WriteContext,
): DrinkLog {
  return Object.assign(
    stamp(input, context),
    { beverageId: input.beverageId },
    poured(input.beverage ?? found('beverageId', input.beverageId, lookUp), input.volumeMl),
  );
}

/** The snapshot stays unless the patch names another beverage. */
export function editedDrinkLog(
  log: DrinkLog,
  patch: DrinkLogPatch,
  lookUp: Lookup<BeverageFacts>,
  today: string,
): DrinkLog {
  const { beverageId = log.beverageId, volumeMl = log.volumeMl } = patch;
  const beverage =
    patch.beverage ??
    (beverageId === log.beverageId ? log.beverage : found('beverageId', beverageId, lookUp));
  return {
    ...log,
    date: patch.date ? checkedDate(patch.date, patch.madeOn, today) : log.date,
    beverageId,
    ...poured(beverage, volumeMl),
  };
}
