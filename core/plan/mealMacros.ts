import { roundHalfUp, roundUp, shareOut, sumBy } from '../numbers';
import type { Nutrients } from '../nutrients';
import type { MealSlot } from '../schemas/day';
import { KCAL_PER_G } from './macros';
import { isMain } from './usualTimes';

type Macros = Omit<Nutrients, 'kcal'>;

const MAIN_MEALS_SHARE = 0.8;
const SNACK_PROTEIN_SHARE = 0.1;
const RECOVERY_PROTEIN = { gPerKg: 0.3, maxShareOfMeal: 0.4, maxShareOfDay: 0.5 };

/** Shares of a meal's energy: what is aimed for, and the limits used on a day short of carbs. */
const IDEAL = { snackCarbs: 0.78, recoveryFat: 0.2 };
const SPARING = { snackCarbs: 0.65, recoveryFat: 0.25 };
const IDEAL_MAX_SHARE_OF_CARBS = 0.5;

/** A main meal before a workout trades fat for the other meals' carbs, less so when carbs are few. */
const FAT_CUT = { most: 0.4, perCarbToFatRatio: 0.35, forLaterWorkouts: 0.5 };

const gramsToFill = (meal: Nutrients, kcalPerG: number) => {
  const { carb, protein, fat } = KCAL_PER_G;
  const filled = meal.carbG * carb + meal.proteinG * protein + meal.fatG * fat;
  return Math.max(0, meal.kcal - filled) / kcalPerG;
};

const carbsOf = (meal: MealSlot) => meal.carbG;

function share(
  nutrient: keyof Nutrients,
  total: number,
  meals: readonly MealSlot[],
  weightOf: (meal: MealSlot) => number,
): void {
  shareOut(total, meals, weightOf, (meal, part) => {
    meal[nutrient] = part;
  });
}

function shape(meals: readonly MealSlot[], recoveryProteinG: number, shares: typeof IDEAL): void {
  const { carb, protein, fat } = KCAL_PER_G;
  for (const meal of meals) {
    if (meal.purpose === 'recovery') {
      const roomG = (meal.kcal * RECOVERY_PROTEIN.maxShareOfMeal) / protein;
      meal.proteinG = Math.floor(Math.min(recoveryProteinG, roomG));
      const fatKcal = Math.floor((meal.kcal * shares.recoveryFat) / fat) * fat;
      meal.carbG = roundHalfUp((meal.kcal - fatKcal - meal.proteinG * protein) / carb);
    } else {
      meal.proteinG = roundHalfUp((meal.kcal * SNACK_PROTEIN_SHARE) / protein);
      meal.carbG = roundUp((meal.kcal * shares.snackCarbs) / carb);
    }
  }
}

/** Carbs before a workout; protein and little fat after it. */
function fillWorkoutMeals(meals: readonly MealSlot[], day: Nutrients, weightKg: number): void {
  const recoveries = meals.filter(meal => meal.purpose === 'recovery').length;
  const recoveryProteinG = Math.min(
    roundHalfUp(weightKg * RECOVERY_PROTEIN.gPerKg),
    (day.proteinG * RECOVERY_PROTEIN.maxShareOfDay) / recoveries,
  );
  shape(meals, recoveryProteinG, IDEAL);
  if (sumBy(meals, carbsOf) > day.carbG * IDEAL_MAX_SHARE_OF_CARBS) {
    shape(meals, recoveryProteinG, SPARING);
    share('carbG', Math.min(day.carbG, sumBy(meals, carbsOf)), meals, carbsOf);
  }
  for (const meal of meals) {
    meal.fatG = roundHalfUp(gramsToFill(meal, KCAL_PER_G.fat));
  }
}

function fillFat(meals: readonly MealSlot[], left: Macros): void {
  const carbToFat = (left.carbG * KCAL_PER_G.carb) / (left.fatG * KCAL_PER_G.fat);
  const cut = Math.min(FAT_CUT.most, carbToFat * FAT_CUT.perCarbToFatRatio);
  const [leanest, ...later] = meals.filter(meal => meal.purpose === 'pre_workout_main');
  const others = meals.filter(meal => meal !== leanest);
  const weightOf = (meal: MealSlot) =>
    meal.kcal * (later.includes(meal) ? 1 - cut * FAT_CUT.forLaterWorkouts : 1);
  if (leanest) {
    const weight = leanest.kcal * (1 - cut);
    leanest.fatG = Math.floor((left.fatG * weight) / (weight + sumBy(others, weightOf)));
  }
  share('fatG', left.fatG - (leanest?.fatG ?? 0), others, weightOf);
}

function fillOtherMeals(meals: readonly MealSlot[], left: Macros): void {
  fillFat(meals, left);
  share('proteinG', left.proteinG, meals, meal => meal.kcal);
  // Carbs go last, so that they take up what rounding the others left of each meal's energy.
  share('carbG', left.carbG, meals, meal => gramsToFill(meal, KCAL_PER_G.carb));
}

/** Gives empty meals their energy and macros, which add up exactly to the day's. */
export function fillMacros(meals: readonly MealSlot[], day: Nutrients, weightKg: number): void {
  const mains = meals.filter(isMain).length;
  share('kcal', day.kcal, meals, meal =>
    isMain(meal) ? MAIN_MEALS_SHARE / mains : (1 - MAIN_MEALS_SHARE) / (meals.length - mains),
  );

  const shaped = meals.filter(
    meal => meal.purpose === 'recovery' || meal.purpose === 'pre_workout_snack',
  );
  const others = meals.filter(meal => !shaped.includes(meal));
  fillWorkoutMeals(shaped, day, weightKg);
  fillOtherMeals(others, {
    carbG: day.carbG - sumBy(shaped, carbsOf),
    proteinG: day.proteinG - sumBy(shaped, meal => meal.proteinG),
    fatG: day.fatG - sumBy(shaped, meal => meal.fatG),
  });
}
