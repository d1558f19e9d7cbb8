import { clamp } from '../numbers';
import type { Nutrients } from '../nutrients';
import { KCAL_PER_G } from '../plan/macros';
import { MAIN_SLOTS } from '../schemas/profile';
import type { MenuReason, Occasion } from './occasions';

// Everything that makes a suggestion worse is a cost on one scale, where 0.05 is as bad as
// missing a meal's energy by 5%.

/** Bounds on the shares of a plate's energy. */
interface Shape {
  minCarbs: number;
  maxFat: number;
}

export interface Aim extends Nutrients, Shape {}

const { carb: CARB_KCAL, protein: PROTEIN_KCAL, fat: FAT_KCAL } = KCAL_PER_G;

const ANY_SHAPE: Shape = { minCarbs: 0, maxFat: 1 };

const SHAPES: Partial<Record<MenuReason, Shape>> = {
  quick_energy: { minCarbs: 0.68, maxFat: 0.2 },
  between_games: { minCarbs: 0.6, maxFat: 0.15 },
  game_tomorrow: { minCarbs: 0.6, maxFat: 0.28 },
  fuel_up: { minCarbs: 0.45, maxFat: 0.35 },
  rebuild: { minCarbs: 0.35, maxFat: 0.25 },
};

const WEIGHT = { energy: 45, carbs: 62, proteinShort: 190, proteinOver: 140, shape: 90 };
/** A miss in a small slot is judged as in one of this size, so that nobody is told to halve a bar. */
const MIN_SCALE_KCAL = 500;
const MAIN_MEAL_BETWEEN_GAMES = 0.7;
const MAX_MAKE_UP = 0.15;

export const TEEN_AGE = 13;
/** Carbs by body weight can leave a small child over half of the day's energy as fat. */
const CHILD_MIN_CARBS = 0.47;

/** The slot's targets, with more carbs for a game or a child. */
export function aimFor({ target, reason }: Occasion, age: number): Aim {
  const { minCarbs, maxFat } = SHAPES[reason] ?? ANY_SHAPE;
  const { kcal, carbG, proteinG, fatG } = target;
  const forGame = reason === 'game_tomorrow' || reason === 'between_games';
  const share = Math.max(forGame ? minCarbs : 0, age < TEEN_AGE ? CHILD_MIN_CARBS : 0);
  const raised = Math.max(carbG, (share * kcal) / CARB_KCAL);
  return { kcal, carbG: raised, proteinG, fatG, minCarbs, maxFat };
}

/** A full meal sits badly between games, so the other meals make up part of it. */
export const shareEaten = ({ target, reason }: Occasion) =>
  reason === 'between_games' && MAIN_SLOTS.some(slot => slot === target.slot)
    ? MAIN_MEAL_BETWEEN_GAMES
    : 1;

/** How much of what earlier slots fell short by, or went over by, a slot of this size takes on. */
export const makeUp = (owed: number, size: number) =>
  clamp(owed, -MAX_MAKE_UP * size, MAX_MAKE_UP * size);

const excess = (value: number, limit: number) => (value > limit ? value - limit : 0);

/** The part of the misfit that no side can mend, since a side only adds. */
export function overshoot(aim: Aim, food: Nutrients, servings: number) {
  const scale = Math.max(aim.kcal, MIN_SCALE_KCAL);
  const energy = excess(food.kcal * servings, aim.kcal) / scale;
  const protein = (PROTEIN_KCAL * excess(food.proteinG * servings, aim.proteinG)) / scale;
  return WEIGHT.energy * energy * energy + WEIGHT.proteinOver * protein * protein;
}

/** Takes plain numbers because it runs thousands of times for one day. */
export function misfit(aim: Aim, kcal: number, carbG: number, proteinG: number, fatG: number) {
  const scale = Math.max(aim.kcal, MIN_SCALE_KCAL);
  const energy = (kcal - aim.kcal) / scale;
  const carbs = (CARB_KCAL * (carbG - aim.carbG)) / scale;
  const protein = (PROTEIN_KCAL * (proteinG - aim.proteinG)) / scale;
  const shape =
    excess(aim.minCarbs, (CARB_KCAL * carbG) / kcal) + excess((FAT_KCAL * fatG) / kcal, aim.maxFat);
  return (
    WEIGHT.energy * energy * energy +
    WEIGHT.carbs * carbs * carbs +
    (protein < 0 ? WEIGHT.proteinShort : WEIGHT.proteinOver) * protein * protein +
    WEIGHT.shape * shape * shape
  );
}
