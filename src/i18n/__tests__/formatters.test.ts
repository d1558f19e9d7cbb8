import { Refusal } from '@topoff/core/refusal';
import { flOzToMl, lbToKg } from '@topoff/core/units';
import { errorText } from '../errorText';
import {
  formatFraction,
  formatGlasses,
  formatHeight,
  formatNumber,
  formatNutrient,
  formatPercent,
  formatPortion,
  formatServings,
  formatVolume,
  formatWeight,
} from '../formatAmounts';
import {
  formatAgo,
  formatDate,
  formatDay,
  formatDuration,
  formatTime,
  formatTimeRange,
  formatWeekday,
  setHourCycle,
} from '../formatDates';
import { formatContents } from '../formatLists';

test('what a food contains reads as a person would say it', () => {
  expect(formatContents([])).toBe('');
  expect(formatContents(['peanut'])).toBe('peanuts');
  expect(formatContents(['egg', 'soy'])).toBe('eggs and soy');
  expect(formatContents(['milk', 'egg', 'tree_nut'])).toBe('milk, eggs and tree nuts');
});

test('numbers are rounded and grouped, and zero has no sign', () => {
  expect(formatNutrient('kcal', 1876.6)).toBe('1,877 kcal');
  expect(formatNutrient('carbG', 220)).toBe('220 g');
  expect(formatPercent(62.4)).toBe('62%');
  expect(formatNumber(-0.2)).toBe('0');
});

test.each([
  [0, '0 cups'],
  [0.05, '¼ cup'],
  [0.75, '¾ cup'],
  [1, '1 cup'],
  [1.5, '1½ cups'],
  [1.95, '2 cups'],
])('%d cups reads "%s"', (amount, text) => {
  expect(formatPortion({ amount, unit: 'cup' })).toBe(text);
});

test('servings and glasses are kitchen fractions too', () => {
  expect([formatServings(1.25), formatGlasses(1), formatFraction(2.5)]).toEqual([
    '1¼ servings',
    '1 glass',
    '2½',
  ]);
});

test('imperial amounts read back as they were typed', () => {
  expect(formatWeight(lbToKg(233), 'imperial')).toBe('233 lb');
  for (let flOz = 2; flOz <= 67; flOz++)
    expect(formatVolume(flOzToMl(flOz), 'imperial')).toBe(`${flOz} fl oz`);
});

test('metric amounts keep one decimal at most', () => {
  expect([
    formatVolume(1500, 'metric'),
    formatWeight(55.46, 'metric'),
    formatHeight(165, 'metric'),
  ]).toEqual(['1,500 ml', '55.5 kg', '165 cm']);
});

test('twelve inches carry into the feet', () => {
  expect(formatHeight(182.5, 'imperial')).toBe('6 ft 0 in');
});

test.each([
  ['2027-03-13', 'Yesterday'],
  ['2027-03-14', 'Today'],
  ['2027-03-15', 'Tomorrow'],
  ['2027-03-12', 'Fri, Mar 12'],
])('on the day of a clock change, %s is "%s"', (date, text) => {
  expect(formatDay(date, '2027-03-14')).toBe(text);
});

test('times on a phone set to twelve hours', () => {
  setHourCycle(12);
  const times = ['00:30', '07:05', '12:00', '16:00'].map(formatTime);
  setHourCycle(24);
  expect(times.join().replaceAll('\u00a0', ' ')).toBe('12:30 am,7:05 am,12:00 pm,4:00 pm');
});

test('dates, weekdays and times', () => {
  expect(formatDate('1965-04-02', 'full')).toBe('Apr 2, 1965');
  expect([formatWeekday(1), formatWeekday(7, 'short')]).toEqual(['Monday', 'Sun']);
  expect(formatTime(25 * 60)).toBe('01:00');
  expect(formatTimeRange('23:00', 90)).toBe('23:00–00:30');
  expect([45, 60, 90].map(formatDuration)).toEqual(['45 min', '1 h', '1 h 30 min']);
});

test.each([
  [-3, 'just now'],
  [5, '5 min ago'],
  [119, '1 h ago'],
  [1440, '1 day ago'],
  [3000, '2 days ago'],
])('%d minutes back is "%s"', (minutes, text) => {
  const then = '2027-06-09T12:00:00Z';
  expect(formatAgo(then, Date.parse(then) + minutes * 60_000)).toBe(text);
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const missing = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  jest.isolateModules(() => {
    expect([0, 1, 2].map(require('../formatAmounts').formatGlasses)).toEqual([
      '0 glasses',
      '1 glass',
      '2 glasses',
    ]);
  });
  expect(missing).toHaveBeenCalled();
  missing.mockRestore();
});

test("a refusal's words are shown as they are, and no other error's are", () => {
  const message = `That overlaps "O'Neil's {{swim}} <b> $t(common.save)".`;
  expect(errorText(new Refusal(409, 'some_clash', message))).toBe(message);
  expect(errorText(new Error('weightKg is 55'))).toBe(
    'Sorry, something went wrong. Please try again.',
  );
});
