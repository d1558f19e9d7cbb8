export const myFoods = {
  title: 'My foods',
  kinds: { meal: 'Meals', food: 'Foods' },
  emptyTitle: 'Keep your favorites here',
  empty: 'Add a food from its label, or log a few things together and save them as a meal.',
  emptyPlate: 'Log a few things together, then save them as a meal.',
  saved: '{{name}} is in My foods',
  name: 'Name',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage: 'What you have already logged stays as it is.',

  food: {
    add: 'Add from a label',
    edit: 'Edit food',
    subtitle: 'Copy the label, for one serving',
    serving: 'Serving size',
    servingExample: '1 bar',
    contains: 'Contains',
    containsHint: 'Include “may contain”. With nothing picked, it counts as unknown.',
    none: 'None of these',
  },

  meal: {
    add: 'Save as a meal',
    edit: 'Edit meal',
    nameExample: 'Game day breakfast',
    remove: 'Remove {{name}}',
    servingsOf: 'servings of {{name}}',
  },
} as const;
