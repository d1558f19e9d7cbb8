export const drinks = {
  bottles: {
    title: 'My bottles',
    none: 'Log a whole bottle in one tap',
    hint: 'Each one gets its own button on Today.',
    field: 'Bottle {{number}}',
  },
} as const;
