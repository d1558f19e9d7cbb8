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
  amount: '{{servings}} × {{serving}}',
  nutrient: { carbG: '{{amount}} carbs', proteinG: '{{amount}} protein', fatG: '{{amount}} fat' },
  macrosOptional: 'Carbs, protein and fat are optional.',
  addsWater: '+{{amount}} water',

  problems: {
    allergen: 'Contains {{allergens}}',
    vegetarian: 'Not vegetarian',
    vegan: 'Not vegan',
    no_pork: 'Contains pork',
    unknown: 'Ingredients unknown',
    caffeine: 'Has caffeine',
    gone: 'No longer on the menu',
  },
  allergy: 'Allergy: {{allergen}}',
  checkPacket: 'Brands and recipes differ. Always check the label, or ask who made it.',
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

  logged: '{{name}} logged',

  when: '{{day}} · {{time}}',
  whose: '{{name}} · {{when}}',
  onWaking: 'Right after waking up',
  afterWaking: '{{gap}} after waking up',
  future: 'You can log this when the day comes.',

  menu: {
    suggested: 'Suggested',
    swapped: 'Swapped in',
    assigned: 'Meal plan',
    assignedBy: 'Assigned by {{name}}',
    side: '+ {{name}}:',
    log: 'Log it',
    logRest: 'Log the rest',
    done: 'Logged',
    noneTitle: 'No suggestion for this meal',
    none: 'Nothing on our menu suits every allergy and diet here. The food groups show what to aim for.',
  },

  again: {
    yesterday: 'Same as yesterday',
    dayBefore: 'Same as the day before',
    more: 'See all',
  },

  log: {
    label: 'Logged',
    none: 'Nothing logged yet.',
    byParent: 'Logged by a parent',
    delete: 'Delete {{name}}',
    deleted: '{{name}} deleted',
    moved: 'Moved to {{meal}}',
    meal: 'Meal',
    mealAt: '{{meal}}, {{time}}',
  },

  portion: {
    servings: 'Servings',
    contains: 'Contains {{contents}}.',
    containsSome: 'Contains {{contents}}, and maybe more.',
    containsNone: 'No major allergens are listed.',
    containsUnknown: "We don't know what's in this.",
  },

  quickAdd: {
    title: 'Quick add',
    name: 'What was it?',
    amount: 'How much did you have?',
    amounts: {
      bites: 'A few bites',
      half: 'Half a meal',
      whole: 'A whole meal',
      more: 'Seconds too',
    },
    groups: 'What was on the plate?',
    estimated: '1 meal, by eye',
    unchecked: "We can't check this for allergies or diets, so check the label.",
  },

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
    met: '{{amount}} ✓',
  },

  search: {
    label: 'Search foods',
    nothing: 'No match',
    tryTags: 'Try another word, pick one of these, or use Quick add.',
    add: 'Add {{name}}',
    frequent: 'Frequent',
    recent: 'Recent',
    glass: '1 glass ({{volume}})',
    done_one: 'Done · {{count}} item',
    done_other: 'Done · {{count}} items',
  },
} as const;
