export const mealPlans = {} as const;
