export const account = { privacy: 'Privacy' } as const;
