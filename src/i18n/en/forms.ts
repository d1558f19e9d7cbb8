export const forms = {
  required: 'Fill this in.',
  invalid: "That doesn't look right. Check it and try again.",
  chooseOne: 'Choose one.',
  chooseDate: 'Pick a date to go on.',
  chooseTime: 'Pick a time to go on.',
  checkMarked: 'Check the marked fields, then try again.',
  range: '{{label}} must be from {{min}} to {{max}}.',
  feet: '{{label}}, feet',
  inches: '{{label}}, inches',
  number: {
    empty: 'Enter a number.',
    not_a_number: 'Use just a number, like 55 or 55.5.',
    ambiguous: 'That could be read two ways. Write it like 1250 or 1.25.',
  },
} as const;
