import type { Beverage } from '../schemas/catalog';
import type { DrinkLog } from '../schemas/logs';
import { GLASS_ML } from '../units';
import { problemsOf, type Eater, type Problem } from './restrictions';

export interface ShelvedBeverage {
  beverage: Beverage;
  problems: Problem[];
  /** As much as last time, or else a glass. */
  volumeMl: number;
}

export const SHELVES = ['recent', 'safe', 'flagged'] as const;
export type BeverageShelves = Record<(typeof SHELVES)[number], ShelvedBeverage[]>;

type Drunk = Pick<DrinkLog, 'beverageId' | 'volumeMl' | 'loggedAt'>;

const MAX_RECENT = 4;

/** Each beverage once. One with a problem comes last, however lately it was drunk. */
export function beverageShelves(
  beverages: readonly Beverage[],
  logs: readonly Drunk[],
  eater: Eater,
  date: string,
): BeverageShelves {
  const lastLogs = new Map<string, Drunk>();
  const lastDrunk = (id: string) => lastLogs.get(id)?.loggedAt ?? '';
  for (const log of logs) {
    if (log.loggedAt > lastDrunk(log.beverageId)) {
      lastLogs.set(log.beverageId, log);
    }
  }
  const all = beverages.map(beverage => ({
    beverage,
    problems: problemsOf(beverage, eater, date),
    volumeMl: lastLogs.get(beverage.id)?.volumeMl ?? GLASS_ML,
  }));
  const safe = all.filter(({ problems }) => problems.length === 0);
  const recent = safe
    .filter(({ beverage }) => lastLogs.has(beverage.id))
    .sort((a, b) => (lastDrunk(a.beverage.id) < lastDrunk(b.beverage.id) ? 1 : -1))
    .slice(0, MAX_RECENT);
  return {
    recent,
    safe: safe.filter(entry => !recent.includes(entry)),
    flagged: all.filter(({ problems }) => problems.length > 0),
  };
}
