import type { Nutrients } from '../nutrients';
import type { MenuReason, Occasion } from './occasions';

// Everything that makes a suggestion worse is a cost on one scale, where 0.05 is as bad as
// missing the slot's energy by 5%.

/** Bounds on the shares of a plate's energy. */
interface Shape {
  minCarbs: number;
  maxFat: number;
}

export interface Aim extends Nutrients, Shape {}

const ANY_SHAPE: Shape = { minCarbs: 0, maxFat: 1 };

const SHAPES: Partial<Record<MenuReason, Shape>> = {
  quick_energy: { minCarbs: 0.68, maxFat: 0.2 },
  between_games: { minCarbs: 0.6, maxFat: 0.22 },
  game_tomorrow: { minCarbs: 0.6, maxFat: 0.28 },
  fuel_up: { minCarbs: 0.45, maxFat: 0.35 },
  rebuild: { minCarbs: 0.35, maxFat: 0.25 },
};

const WEIGHT = { energy: 20, carbs: 12, proteinShort: 70, proteinOver: 16, shape: 40 };
const MAIN_MEAL_BETWEEN_GAMES = 0.7;
const MAX_MAKE_UP = 0.15;

/** The slot's targets, with more carbs where the occasion calls for them. */
export function aimFor({ target, reason }: Occasion): Aim {
  const { minCarbs, maxFat } = SHAPES[reason] ?? ANY_SHAPE;
  const { kcal, carbG, proteinG, fatG } = target;
  const forGame = reason === 'game_tomorrow' || reason === 'between_games';
  const raised = forGame ? Math.max(carbG, (minCarbs * kcal) / 4) : carbG;
  return { kcal, carbG: raised, proteinG, fatG, minCarbs, maxFat };
}

/** A full meal sits badly between games, so the other meals make up part of it. */
export const shareEaten = ({ target, reason }: Occasion) =>
  reason === 'between_games' && target.purpose === 'main' ? MAIN_MEAL_BETWEEN_GAMES : 1;

/** How much of what earlier slots fell short by, or went over by, a slot of this size takes on. */
export const makeUp = (owed: number, size: number) =>
  Math.max(-MAX_MAKE_UP * size, Math.min(MAX_MAKE_UP * size, owed));

/** Takes plain numbers because it runs thousands of times for one day. */
export function misfit(aim: Aim, kcal: number, carbG: number, proteinG: number, fatG: number) {
  const energy = (kcal - aim.kcal) / aim.kcal;
  const carbs = (4 * (carbG - aim.carbG)) / aim.kcal;
  const protein = (4 * (proteinG - aim.proteinG)) / aim.kcal;
  const shape =
    Math.max(0, aim.minCarbs - (4 * carbG) / kcal) + Math.max(0, (9 * fatG) / kcal - aim.maxFat);
  return (
    WEIGHT.energy * energy * energy +
    WEIGHT.carbs * carbs * carbs +
    (protein < 0 ? WEIGHT.proteinShort : WEIGHT.proteinOver) * protein * protein +
    WEIGHT.shape * shape * shape
  );
}
