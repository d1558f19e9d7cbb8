export const messages = {
  dayAndTime: '{{day}}, {{time}}',
  to: 'To {{names}}',
  older: 'Show older messages',

  staff: {
    eyebrow: 'To your athletes',
    write: 'New message',
    emptyMessage: 'Nudge one athlete or a whole team, now or at a time you choose.',
    nobody: 'Link an athlete, and you can message them here.',
  },
  parent: {
    eyebrow: 'Your family',
    write: 'New note',
    segment: 'My notes',
    emptyMessage: 'A few words from you go a long way before practice.',
    nobody: 'Notes go to a linked child who has Topoff on their own phone.',
  },

  audience: {
    choose: 'Choose athletes',
    chosen: '{{count}} selected',
    search: 'Search by name or sport',
    wholeTeam: 'A whole team',
    athletes_one: '{{count}} athlete',
    athletes_other: '{{count}} athletes',
    team_one: '{{name}} · {{count}} athlete',
    team_other: '{{name}} · {{count}} athletes',
    two: '{{first}} and {{second}}',
    many: '{{first}} and {{count}} others',
    all: 'Select all',
    clear: 'Clear',
    nobodyFound: 'Nobody matches that. Try part of a name.',
  },

  compose: {
    to: 'To',
    parentsSee: 'Parents can read what you send to athletes under 18.',
    ready: 'Ready-made',
    replaced: 'Your text was replaced',
    title: 'Title',
    body: 'Message',
    counter: '{{count}} of {{max}}',
    tooLong: '{{count}} of {{max}}. Make it a little shorter.',
    when: 'When',
    now: 'Now',
    later: 'Later',
    date: 'Date',
    time: 'Time',
    send: 'Send',
    schedule: 'Schedule',
    sent: 'Sent to {{names}}',
    scheduled: 'Scheduled: {{time}}',
    nobody: 'Nobody to write to yet',
    link: 'Link an athlete',
  },

  ready: {
    water: {
      label: 'Water',
      title: 'Time to top off',
      body: 'Have a glass of water now, and keep your bottle close for the rest of the day.',
    },
    fuel: {
      label: 'Fuel up',
      title: 'Fuel up before training',
      body: "Training is coming up. If you haven't eaten yet, have the snack in your plan and some water.",
    },
    recovery: {
      label: 'Recovery',
      title: 'Refuel after training',
      body: 'Good work today. Have your recovery meal and some water as soon as you can.',
    },
    enough: {
      label: 'Eat enough',
      title: 'Big training needs big fuel',
      body: "You're working hard, so make time for every meal and snack. If that's tricky, come talk to me.",
    },
    log: {
      label: 'Log',
      title: "How's your day going?",
      body: "When you have a minute, log what you've had to eat and drink today.",
    },
    checkIn: {
      label: 'Check in',
      title: 'Quick fuel check',
      body: "Take a look at today's plan and see what's next to eat and drink. I'm here if you need a hand.",
    },
    praise: {
      label: 'Nice work',
      title: 'Nice work',
      body: "I can see the effort you're putting in. Keep it up!",
    },
    proud: {
      label: 'Proud of you',
      title: 'Proud of you',
      body: 'I love watching you do your thing. Have fun out there!',
    },
    luck: {
      label: 'Good luck',
      title: 'Good luck today',
      body: "You're ready for this. I'm cheering for you!",
    },
    bottle: {
      label: 'Water',
      title: 'Got your bottle?',
      body: 'Fill it up and take a few sips before practice.',
    },
    snack: {
      label: 'Snack',
      title: 'Your snack is in your bag',
      body: "Have it before practice, and you'll have plenty in the tank.",
    },
  },

  sent: {
    title: 'Message',
    scheduled: 'Scheduled',
    sent: 'Sent',
    failed: 'Not sent',
    whyFailed: 'None of its athletes was still linked to you when its time came.',
    unlinked: 'To athletes who are no longer linked',
    delivered: 'Delivered',
    deliveredTo: 'Delivered to {{delivered}} of {{of}}',
    notDelivered: 'Not delivered to device',
    whyNotDelivered:
      "It's always in their inbox. A phone shows no notification if those are off, or if Topoff was closed.",
    read: 'Read',
    parentsSee: 'Parents can read it',
    emptyTitle: 'Nothing sent yet',
    first: 'Write the first one',
  },

  cancel: {
    action: 'Cancel message',
    title: 'Cancel this message?',
    message:
      "It won't reach any athlete's inbox. A phone that already has it may still show the notification, unless Topoff is opened online before then.",
    parentsSee: 'Parents of athletes under 18 still get a copy, marked as canceled.',
    keep: 'Keep it',
    done: 'Message canceled',
  },

  inbox: {
    segment: 'Messages',
    new: 'New',
    from: '{{role}} · {{time}}',
    former: 'A former {{role}}',
    emptyTitle: 'No messages yet',
    emptyMessage: "Notes from the parents, coaches and dietitians you're linked to land here.",
    link: 'Link a parent or coach',
    notify: 'Get a notification when a message comes in.',
    turnOn: 'Turn on',
  },

  copies: {
    segment: 'From staff',
    canceled: 'Canceled',
    whyCanceled: "Scheduled, then taken back. Your child's phone may show it anyway.",
    emptyTitle: 'Nothing from staff yet',
    emptyMessage:
      'Until your child turns 18, you get a copy of whatever a coach or dietitian sends them.',
  },
} as const;
