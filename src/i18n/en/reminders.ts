export const reminders = {
  title: 'Reminders',
  kinds: { meals: 'Meals', snack: 'Pre-workout snack', recovery: 'Recovery meal', water: 'Water' },
  note: "None at night, none for a meal you've logged, and none for water while you're ahead.",
  noteForParent:
    'For children without a phone. None at night, and none for what is already logged.',
  unasked: { title: 'Allow notifications', message: 'Reminders start once you do.' },
  denied: { title: 'Notifications are off', message: "Turn them on in your phone's settings." },
  prompt: {
    title: 'Want a nudge at the right time?',
    message:
      "Topoff can tell you when it's time to eat or drink, and when a coach or parent writes.",
    forChild: "Topoff can tell you when it's time for {{name}} to eat or drink.",
    turnOn: 'Remind me',
    on: 'Reminders are on',
    later: 'You can turn reminders on in Settings',
  },

  titles: {
    main: '{{meal}} time',
    snack: 'Snack time',
    refuel: 'Time to refuel',
    pre_workout_main: '{{meal}} before {{workout}}',
    pre_workout_snack: 'Top off for {{workout}}',
    recovery: 'Refuel after {{workout}}',
  },
  forChild: '{{name}}: {{title}}',
  startsAt: 'Go time is {{time}}.',
  seeMenu: 'Tap to see what to eat.',
  seeMenuWithWater: 'Tap to see what to eat, and add {{glasses}} of water.',
  water: { title: 'Water break', body: "Now's a good time for {{glasses}} of water." },
} as const;
