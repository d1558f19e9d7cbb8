export const myFoods = {} as const;
