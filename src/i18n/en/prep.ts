export const prep = {} as const;
