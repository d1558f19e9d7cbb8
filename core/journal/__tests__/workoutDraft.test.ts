import { workoutFormSchema } from '../../schemas/workout';
import { draftOccurrences, patchOf, rangeAround } from '../workoutDraft';

const TODAY = '2027-03-10';
const SWIM = {
  date: TODAY,
  startTime: '05:30',
  durationMin: 90,
  type: 'Swim',
  intensity: 'moderate',
  game: false,
} as const;
const NEW = { id: 'new' };
const WEEKLY = { repeats: true, repeat: { weekdays: [3], until: '2027-03-24' } };

const draftOf = (values: object) => workoutFormSchema.parse({ ...SWIM, ...WEEKLY, ...values });

test('a repeat that is switched off is ignored, even if it is unfinished', () => {
  const draft = draftOf({ repeats: false, repeat: { weekdays: [], until: '' } });
  expect(draftOccurrences(draft, TODAY, NEW).saved).toMatchObject([
    { date: TODAY, seriesId: null },
  ]);
});

test('a draft that would be refused plans nothing', () => {
  expect(draftOccurrences(draftOf({ date: '2027-03-09' }), TODAY, NEW).saved).toEqual([]);
});

test('clashes are looked for a day either side of the series', () => {
  const series = draftOccurrences(draftOf({}), TODAY, NEW).saved;
  expect(rangeAround(series, TODAY)).toEqual({ from: '2027-03-09', to: '2027-03-25' });
});

test("editing a series leaves a repeat's own details as they are", () => {
  const target = { ...SWIM, id: 'first', seriesId: 'term' };
  const longer = { ...target, id: 'second', date: '2027-03-17', durationMin: 120 };
  const draft = draftOf({ repeats: false, startTime: '06:00', scope: 'following' });

  expect(patchOf(target, draft, NEW.id)).toEqual({ startTime: '06:00', scope: 'following' });
  expect(draftOccurrences(draft, TODAY, { ...NEW, target, others: [longer] }).saved).toMatchObject([
    { startTime: '06:00', durationMin: 90 },
    { startTime: '06:00', durationMin: 120 },
  ]);
});
