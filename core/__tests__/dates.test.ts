import fc from 'fast-check';
import {
  ageOn,
  datesFromTo,
  daysBetween,
  epochMsOf,
  mondayOf,
  shiftDate,
  toMinute,
  toTime,
  wallClockAt,
  weekdayOf,
} from '../dates';

test('a week across a clock change has each date once', () => {
  expect(datesFromTo(shiftDate('2027-03-15', -6), '2027-03-15')).toEqual(
    ['09', '10', '11', '12', '13', '14', '15'].map(day => `2027-03-${day}`),
  );
});

test('a range that ends before it starts is empty', () => {
  expect(datesFromTo('2027-03-15', '2027-03-10')).toEqual([]);
});

test('00:30 in Berlin is already the next date', () => {
  expect(wallClockAt(Date.parse('2027-06-11T22:30:00Z'), 120)).toEqual({
    date: '2027-06-12',
    minute: 30,
  });
});

test('weeks run from Monday to Sunday', () => {
  expect(weekdayOf('2027-01-10')).toBe(7);
  expect(mondayOf('2027-01-10')).toBe('2027-01-04');
  expect(mondayOf('2027-01-11')).toBe('2027-01-11');
});

test.each([
  ['2014-06-12', '2027-06-11', 12],
  ['2014-06-12', '2027-06-12', 13],
  ['2012-02-29', '2025-02-28', 12],
  ['2012-02-29', '2025-03-01', 13],
])('born on %s, the age on %s is %i', (birthDate, date, age) => {
  expect(ageOn(birthDate, date)).toBe(age);
});

test('times wrap around midnight', () => {
  expect([toTime(1500), toTime(-30), toTime(toMinute('07:05'))]).toEqual([
    '01:00',
    '23:30',
    '07:05',
  ]);
});

test('shifting a date agrees with counting UTC days', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), days => {
      const shifted = shiftDate('2027-01-07', days);
      expect(Date.parse(shifted)).toBe(Date.parse('2027-01-07') + days * 86_400_000);
      expect(daysBetween('2027-01-07', shifted)).toBe(days);
    }),
    { seed: 1 },
  );
});

test('a wall clock converts back to its instant in every zone', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2e7, max: 4e7 }),
      fc.integer({ min: -720, max: 840 }),
      (minutes, offset) => {
        expect(epochMsOf(wallClockAt(minutes * 60_000, offset), offset)).toBe(minutes * 60_000);
      },
    ),
    { seed: 2 },
  );
});
