export const navigation = {
  tabs: {
    Today: 'Today',
    Schedule: 'Schedule',
    GoalsAndMessages: 'Goals & Messages',
    Roster: 'Roster',
    Teams: 'Teams',
    Messages: 'Messages',
    Settings: 'Settings',
  },
  withNews: '{{title}}, {{count}} new',
  channels: { reminders: 'Meal and water reminders', messages: 'Messages' },
  crash: {
    title: 'Topoff tripped up',
    message: "That's on us. Everything you saved is safe.",
    restart: 'Start again',
  },
} as const;
