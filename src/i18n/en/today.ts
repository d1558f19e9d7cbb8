export const today = {
  refuel: 'Refuel',
  kinds: { rest: 'Rest day plan', training: 'Training day plan', game: 'Game day plan' },
  switcher: { day: 'Day', previous: 'Previous day', next: 'Next day' },
} as const;
