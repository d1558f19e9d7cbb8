import { editedOccurrences, newOccurrences } from '../occurrences';
import { repeatOf } from '../series';

const MONDAY = '2027-03-01';
const RUNS = { weekdays: [1, 3], until: '2027-03-24' };
const swim = { id: 'term', date: MONDAY, startTime: '05:30', durationMin: 90, type: 'Swim' };
const term = newOccurrences({ ...swim, repeat: RUNS }, MONDAY);
/** March 8 was canceled, and March 17 moved to the Thursday. */
const lived = term
  .filter(({ date }) => date !== '2027-03-08')
  .map(one => (one.date === '2027-03-17' ? { ...one, date: '2027-03-18' } : one));

function change(repeat, patch = {}) {
  const body = { scope: 'following', repeat: { ...RUNS, ...repeat, id: 'more' }, ...patch };
  const { saved, dropped } = editedOccurrences(lived[0], lived, body, MONDAY);
  const days = list => list.map(({ date }) => Number(date.slice(8)));
  return { saved: days(saved), dropped: days(dropped) };
}

test("a series' days are read past its exceptions, and from its last repeat too", () => {
  expect(repeatOf(lived[0], lived)).toEqual(RUNS);
  expect(repeatOf(term.at(-1), term)).toEqual(RUNS);
});

test('a later end adds repeats, less the skipped ones, and keeps the exceptions', () => {
  expect(change({ until: '2027-03-31' }, { skipDates: ['2027-03-29'] })).toEqual({
    saved: [1, 3, 10, 15, 18, 22, 24, 31],
    dropped: [],
  });
});

test('an earlier end drops the repeats after it', () => {
  expect(change({ until: '2027-03-15' })).toEqual({ saved: [1, 3, 10, 15], dropped: [18, 22, 24] });
});

test("one weekday takes another's place, even the edited workout's own", () => {
  expect(change({ weekdays: [3, 4] })).toEqual({
    saved: [3, 4, 10, 11, 18, 24],
    dropped: [1, 15, 22],
  });
});

test.each([
  [{ until: '2027-02-28' }, {}, 'None of those weekdays'],
  [{ until: '2028-04-01' }, {}, 'up to a year'],
  [{}, { scope: 'one' }, 'a repeat and the following ones'],
])('refuses %j with %j', (repeat, patch, message) => {
  expect(() => change(repeat, patch)).toThrow(message);
});
