import { waterOf } from '@topoff/core/progress/intake';
import { SLOTS } from '@topoff/core/schemas/catalog';
import type { BeverageFacts, DrinkLog, FoodLog, Serving } from '@topoff/core/schemas/logs';
import type { AthleteDay } from '../store/days';
import { instantSql } from './connection';

type Log = FoodLog | DrinkLog;

const isOwn = (log: Log) => log.loggedBy === log.athleteId;
const toTenths = (grams: number) => Math.round(grams * 10);

/** The columns that follow a log's key. A deleted log has null in all of them. */
export const LOG_COLUMNS: Record<string, (log: Log) => unknown> = {
  date: log => log.date,
  slot_key: log => ('slotKey' in log ? log.slotKey : null),
  item_id: log => ('mealId' in log ? log.mealId : log.beverageId),
  amount: log => ('servings' in log ? log.servings : log.volumeMl),
  snapshot: log => JSON.stringify('serving' in log ? log.serving : log.beverage),
  kcal: log => log.kcal,
  carb_tenths: log => toTenths(log.carbG),
  protein_tenths: log => toTenths(log.proteinG),
  fat_tenths: log => toTenths(log.fatG),
  water_ml: waterOf,
  logged_at: log => log.loggedAt,
  own: isOwn,
  logged_by: log => (isOwn(log) ? null : log.loggedBy),
};

type Tuple<SlotKey, ItemId, Snapshot, Water> = [
  slotKey: SlotKey,
  itemId: ItemId,
  snapshot: Snapshot,
  waterMl: Water,
  id: string,
  amount: number,
  kcal: number,
  carbTenths: number,
  proteinTenths: number,
  fatTenths: number,
  loggedAt: string,
  own: boolean,
  loggedBy: string | null,
];
export type LogTuple =
  Tuple<string, string | null, Serving, number | null> | Tuple<null, string, BeverageFacts, number>;

export const LOG_TUPLE = `json_build_array(
  slot_key, item_id, snapshot, water_ml, id, amount, kcal, carb_tenths, protein_tenths, fat_tenths,
  ${instantSql('logged_at')}, own, logged_by)`;

export function logOf({ athleteId, date }: AthleteDay, tuple: LogTuple): Log {
  const [slotKey, itemId, snapshot, waterMl, id, amount, kcal, carb, protein, fat, at, own, by] =
    tuple;
  const log = {
    id,
    athleteId,
    date,
    name: snapshot.name,
    kcal,
    carbG: carb / 10,
    proteinG: protein / 10,
    fatG: fat / 10,
    loggedAt: at,
    loggedBy: own ? athleteId : by,
  };
  if (slotKey === null) {
    return Object.assign(log, {
      beverageId: itemId,
      beverage: snapshot,
      volumeMl: amount,
      waterMl,
    });
  }
  const slot = SLOTS.find(name => name === slotKey) ?? 'recovery';
  return Object.assign(log, { slot, slotKey, mealId: itemId, serving: snapshot, servings: amount });
}
