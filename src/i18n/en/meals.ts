export const meals = {
  reasons: {
    balanced: 'A balanced plate to keep you going.',
    steady_snack: 'Steady energy until your next meal.',
    refuel: 'A light meal to top you off.',
    fuel_up: 'Plenty of carbs to fill the tank before training.',
    quick_energy: 'Light, quick energy for your workout.',
    rebuild: 'Protein and carbs to rebuild after training.',
    packed_meal: 'A full meal that travels well.',
    game_tomorrow: "Extra carbs tonight for tomorrow's game.",
    between_games: 'Light and packable, for between games.',
  },
  amount: '{{servings}}, each {{serving}}',
  nutrient: { carbG: '{{amount}} carbs', proteinG: '{{amount}} protein', fatG: '{{amount}} fat' },
  addsWater: '+{{amount}} water',

  problems: {
    allergen: 'Contains {{allergen}}',
    vegetarian: 'Not vegetarian',
    vegan: 'Not vegan',
    no_pork: 'Contains pork',
    unknown: 'Ingredients unknown',
    caffeine: 'Has caffeine',
    gone: 'No longer on the menu',
  },
  allergy: 'Allergy: {{allergen}}',
  checkPacket: 'Brands and recipes differ. Always check the packet, or ask who made it.',
  ask: {
    title: 'Check this first',
    confirm: 'Log it anyway',
    cancel: "Don't log it",
  },
  withheld: {
    title: 'Left out of this meal plan',
    line: '{{name}}: {{problems}}',
    unnamed: 'One meal',
  },

  logged_one: '{{name}} logged',
  logged_other: '{{count}} items logged',

  swap: {
    action: 'Swap',
    title: 'Pick another',
    original: 'Back to the first pick',
    sides: 'On the side: {{names}}',
    none: 'Nothing else fits this meal. Search for what you have instead.',
  },

  targets: {
    label: 'Targets',
    atLeast: 'Aim for at least',
    progress: '{{eaten}} of {{target}}',
  },

  search: {
    label: 'Search foods',
    nothing: 'No match',
    tryTags: 'Try another word, or one of these.',
    add: 'Add {{name}}',
  },
} as const;
