import { sumBy } from '../numbers';
import { sumNutrients, waterIn, type Nutrients } from '../nutrients';
import type { DayRecord, DayTargets } from '../schemas/day';
import type { DrinkLog, FoodLog } from '../schemas/logs';
import { GLASS_ML } from '../units';

/** A day's logs as plain sums, which SQL can produce too. Nutrients are of food and drinks together. */
export interface Intake extends Nutrients {
  /** Null when no drink was logged. */
  waterMl: number | null;
  /** Of the food logs, in any order and with or without repeats. */
  slotKeys: readonly string[];
}

export interface DayProgress {
  kcalPct: number;
  waterPct: number;
  glassesDrunk: number;
  glassesRemaining: number;
}

/** Milk or juice counts once, whether it was logged as a drink or with a meal. */
export const waterOf = (log: FoodLog | DrinkLog) => ('serving' in log ? waterIn(log) : log.waterMl);

export function intakeOf({
  foodLogs,
  drinkLogs,
}: Pick<DayRecord, 'foodLogs' | 'drinkLogs'>): Intake {
  const logs = [...foodLogs, ...drinkLogs];
  const drunk = logs.flatMap(log => waterOf(log) ?? []);
  return {
    waterMl: drunk.length > 0 ? sumBy(drunk, ml => ml) : null,
    slotKeys: foodLogs.map(log => log.slotKey),
    ...sumNutrients(logs),
  };
}

export const NO_INTAKE = intakeOf({ foodLogs: [], drinkLogs: [] });

/** Only full glasses count. */
export const glassesIn = (waterMl: number | null) => Math.floor((waterMl ?? 0) / GLASS_ML);

/** Whole, and not capped at 100. */
const percentOf = (value: number, target: number) => Math.round((100 * value) / target);

export function progressOf(
  targets: Pick<DayTargets, 'kcal' | 'waterGlasses'>,
  intake: Pick<Intake, 'kcal' | 'waterMl'>,
): DayProgress {
  const glassesDrunk = glassesIn(intake.waterMl);
  return {
    kcalPct: percentOf(intake.kcal, targets.kcal),
    waterPct: percentOf(intake.waterMl ?? 0, targets.waterGlasses * GLASS_ML),
    glassesDrunk,
    glassesRemaining: Math.max(0, targets.waterGlasses - glassesDrunk),
  };
}
