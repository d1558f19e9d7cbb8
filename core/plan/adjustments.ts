import type { Nutrients } from '../nutrients';
import { invalidField } from '../refusal';
import { ADULT_AGE, isMinor, type Adjustments } from '../schemas/profile';
import { KCAL_PER_G } from './macros';

const HIGH_FAT_SHARE = 0.45;

export const NO_ADJUSTMENTS: Adjustments = {
  extraKcal: 0,
  carbGPerKg: { rest: null, moderate: null, hard: null },
  proteinGPerKg: null,
  extraWaterMl: 0,
};

export const adjustsAnything = ({ carbGPerKg, ...others }: Adjustments) =>
  Object.values({ ...carbGPerKg, ...others }).some(Boolean);

export const fatShareOf = ({ kcal, fatG }: Nutrients) => (fatG * KCAL_PER_G.fat) / kcal;

/** Whether a day's plan leaves so much of its energy to fat that a dietitian should raise its carbs. */
export const isFatHeavy = (targets: Nutrients) => fatShareOf(targets) > HIGH_FAT_SHARE;

export function assertAdjustmentsAllowed(
  adjustments: Adjustments | null,
  birthDate: string,
  today: string,
): void {
  if (adjustments && adjustments.extraKcal < 0 && isMinor(birthDate, today)) {
    throw invalidField(
      'adjustments.extraKcal',
      'minor_energy_deficit',
      `Under ${ADULT_AGE}, energy can be raised but never lowered.`,
    );
  }
}
