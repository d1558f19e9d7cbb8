import { assertNoClash, findClashes } from '../clashes';
import { editedOccurrences, newOccurrences } from '../occurrences';

const today = '2027-03-08';
const swim = {
  id: 'swim',
  date: today,
  startTime: '05:30',
  durationMin: 90,
  type: 'Swim',
  intensity: 'high',
};
const term = newOccurrences({ ...swim, repeat: { weekdays: [1, 3], until: '2027-03-17' } }, today);
const one = details => newOccurrences({ ...swim, ...details }, today);
const slotsOf = occurrences =>
  occurrences.map(({ date, startTime }) => `${date.slice(5)} ${startTime}`);

describe('new workouts', () => {
  test('repeat on their weekdays at the same time across a clock change', () => {
    expect(slotsOf(term)).toEqual(['03-08 05:30', '03-10 05:30', '03-15 05:30', '03-17 05:30']);
    expect(new Set(term.map(({ id }) => id)).size).toBe(4);
  });

  test('leave out skipped dates', () => {
    expect(
      slotsOf(one({ repeat: { weekdays: [1], until: '2027-03-22', skipDates: ['2027-03-15'] } })),
    ).toEqual(['03-08 05:30', '03-22 05:30']);
  });

  test('queued offline are judged by the day they were made on', () => {
    expect(slotsOf(one({ date: '2027-03-05', madeOn: '2027-03-04' }))).toEqual(['03-05 05:30']);
  });

  test('are believed to have waited for 90 days at most', () => {
    const madeOn = date => () => slotsOf(one({ date, madeOn: date }));
    expect(madeOn('2026-12-08')()).toEqual(['12-08 05:30']);
    expect(madeOn('2026-12-07')).toThrow("can't be in the past");
  });

  test.each([
    [{ date: '2027-03-07' }, "can't be in the past"],
    [{ date: '2030-01-01' }, 'two years ahead'],
    [{ repeat: { weekdays: [1], until: '2028-04-01' } }, 'up to a year'],
    [{ repeat: { weekdays: [7], until: '2027-03-10' } }, 'None of those weekdays'],
  ])('refuse %j', (details, message) => {
    expect(() => one(details)).toThrow(message);
  });
});

describe('edits', () => {
  test('reach one repeat, or it and the following', () => {
    const edit = scope =>
      slotsOf(editedOccurrences(term[2], term, { startTime: '06:00', scope }, today).saved);
    expect(edit('one')).toEqual(['03-15 06:00']);
    expect(edit('following')).toEqual(['03-15 06:00', '03-17 06:00']);
  });

  test('move the following repeats by the same number of days', () => {
    expect(
      slotsOf(
        editedOccurrences(term[2], term, { date: '2027-03-16', scope: 'following' }, today).saved,
      ),
    ).toEqual(['03-16 05:30', '03-18 05:30']);
  });

  test('leave a past workout alone', () => {
    expect(() => editedOccurrences(term[0], term, { durationMin: 60 }, '2027-03-09')).toThrow(
      'past workout',
    );
  });
});

describe('clashes', () => {
  test('allow 15 minutes of overlap and refuse 16', () => {
    expect(findClashes(one({ id: 'gym', startTime: '06:45' }), term)).toEqual([]);
    expect(() => assertNoClash(one({ id: 'gym', startTime: '06:44' }), term)).toThrow(
      'overlaps Swim',
    );
  });

  test('are found across midnight', () => {
    const late = one({ id: 'late', startTime: '23:00', durationMin: 120 });
    expect(findClashes(one({ date: '2027-03-09', startTime: '00:30' }), late)).toHaveLength(1);
  });

  test('do not count a workout against its own earlier version', () => {
    expect(findClashes([{ ...term[0], startTime: '05:45' }], term)).toEqual([]);
  });
});
