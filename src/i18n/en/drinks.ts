export const drinks = {} as const;
