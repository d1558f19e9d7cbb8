export const reports = {
  week: {
    title: 'Week at a glance',
    hint: 'Energy and water, day by day',
    measure: 'What to show',
    previous: 'Previous week',
    next: 'Next week',
    key: { figure: "% of each day's target", training: 'Training', notLogged: 'Not logged' },
    cell: '{{name}}, {{date}}: {{reading}}',
    trainingCell: '{{name}}, {{date}}: {{reading}}, training day',
    readings: {
      past: '{{percent}} of target',
      today: '{{percent}} so far',
      future: 'still to come',
      notLogged: 'not logged',
    },
    empty: {
      title: 'Nobody to show yet',
      message: 'Athletes show up here once they have joined the team and approved you.',
    },
  },
  export: {
    title: 'Export',
    hint: 'A spreadsheet of any dates',
    range: 'Dates',
    ranges: {
      week: '7 days',
      fourWeeks: '28 days',
      thisMonth: 'This month',
      lastMonth: 'Last month',
    },
    from: 'From',
    to: 'To',
    contents: 'What to include',
    kinds: {
      totals: { title: 'Daily totals', hint: 'Energy, macros and water against each target' },
      logs: { title: 'Every log', hint: 'Each meal and drink, with its time' },
    },
    commas: 'Decimal commas',
    commasHint: 'For spreadsheets that write 1,5',
    care: 'The file holds health data, so share it with care.',
    share: 'Share CSV file',
  },
} as const;
