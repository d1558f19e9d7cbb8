export const store = {
  plan: 'Topoff Team',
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
