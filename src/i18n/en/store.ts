export const store = {
  title: 'Store',
  plan: 'Topoff Team',
  pitch: 'Fuel your whole team',
  allSet: "You're all set",
  features: {
    teams: 'Teams, with workouts that reach every plan',
    messages: 'One message or goal for many athletes',
    mealPlans: 'Meal plans and templates, for dietitians',
    colleagues: 'Covers the colleagues on your teams',
  },
  choose: 'Choose a plan',
  periods: { month: 'Monthly', year: 'Yearly' },
  prices: { month: '{{price}} a month', year: '{{price}} a year' },
  alwaysFree: 'The roster is free, as are goals and messages for one athlete at a time.',
  buy: 'Unlock team features',
  restore: 'Restore purchases',
  unlocked: 'Team features are unlocked',
  club: 'Provided by your club',
  held: { label: 'Your plan', until: 'Active until {{date}}', forGood: 'Active, with no end date' },
  lapsed: {
    title: 'Your plan ended on {{date}}',
    message: 'Nothing is lost. Your teams and their data are still there to read.',
  },
  shared: {
    label: 'Shared with you',
    by: "Covered by {{name}}'s plan",
    note: 'You need a plan only for teams of your own.',
  },
  free: {
    title: 'Everything you use is free',
    message:
      'Athletes and parents never pay for Topoff. Only coaches and dietitians do, for team features.',
  },
  canceled: "Canceled. You weren't charged.",
  setbacks: {
    dismiss: 'Got it',
    refused: {
      title: "The payment didn't go through",
      message: "You weren't charged. Check your payment method, then try again.",
    },
    unavailable: {
      title: "Buying isn't available",
      message:
        "This plan can't be bought in the app right now. Whoever runs Topoff for your club can unlock the team features for you.",
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This account has no active purchase. Did you buy with another email?',
    },
  },
  gate: {
    unlock: 'Unlock in the Store',
    teams: {
      title: 'Run your teams',
      message: "Schedule a season once, and every athlete's meals and water follow.",
    },
    messages: {
      title: 'Message many at once',
      message: 'Reach a group or a whole team in one go. A message to one athlete is always free.',
    },
    goals: {
      title: 'One goal for a whole team',
      message: 'Set it for everyone in one go. A goal for one athlete is always free.',
    },
    mealPlans: {
      title: 'Assign meal plans',
      message: "Choose an athlete's meals, or build a day once and scale it to a whole team.",
    },
    readOnly: {
      title: 'Team features are locked',
      message: 'Everything here is safe, and you can still read it. Unlock them to make changes.',
    },
  },
} as const;
