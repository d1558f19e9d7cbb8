import { parseTypedNumber } from '../typedInput';

test.each([
  ['55,5', 55.5],
  [' 55.5 ', 55.5],
  ['.5', 0.5],
  ['55.', 55],
  ['1 250', 1250],
  ['-200', -200],
])('reads "%s" as %d', (typed, value) => {
  expect(parseTypedNumber(typed)).toEqual({ value });
});

test.each([
  ['  ', 'empty'],
  ['5x', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['1.2.3', 'not_a_number'],
  ['1,250', 'ambiguous'],
])('says that "%s" is %s', (typed, problem) => {
  expect(parseTypedNumber(typed)).toEqual({ problem });
});

test('a separator before three digits is settled by what is plausible', () => {
  expect(parseTypedNumber('1,250', { min: 50, max: 2000 })).toEqual({ value: 1250 });
  expect(parseTypedNumber('55,250', { min: 20, max: 200 })).toEqual({ value: 55.25 });
});
