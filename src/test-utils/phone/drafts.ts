import type { DrinkDraft, FoodDraft } from '../../services/journal/actions';

export const drink = (
  date: string,
  volumeMl = 250,
  name = 'Water',
  waterPct = 100,
): DrinkDraft => ({
  date,
  volumeMl,
  beverageId: name.toLowerCase(),
  beverage: {
    name,
    waterPct,
    kcalPer100ml: 0,
    carbGPer100ml: 0,
    proteinGPer100ml: 0,
    fatGPer100ml: 0,
  },
});

export const food = (date: string, name = 'Pasta'): FoodDraft => ({
  date,
  slot: 'lunch',
  mealId: null,
  servings: 1,
  serving: {
    name,
    servingDesc: '1 bowl',
    kcal: 400,
    carbG: 70,
    proteinG: 12,
    fatG: 8,
    foodGroups: [],
    contains: null,
  },
});

export const swim = (date: string, startTime = '16:00') =>
  ({ date, startTime, durationMin: 60, type: 'Swim', intensity: 'high' }) as const;
