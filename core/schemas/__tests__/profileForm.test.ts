import { usualUnitsIn } from '../../units';
import { profileFromSetup, profileSetupSchema } from '../profileForm';
import { asTypedDate, typedDateSchema } from '../typedDate';

test.each([
  ['4', '2'],
  ['04', '02'],
  [' April', '2 '],
  ['APR.', '2.'],
])('month "%s" and day "%s" of 1965 are 2 April', (month, day) => {
  expect(typedDateSchema.parse({ year: '1965', month, day })).toBe('1965-04-02');
});

test.each(['2011-2-29', '2011-13-1', '2011-ju-1', '65-4-2', '2011-4-'])('%s is no date', typed => {
  expect(typedDateSchema.safeParse(asTypedDate(typed)).success).toBe(false);
});

test.each([
  ['America/Chicago', 'imperial'],
  ['America/Indiana/Knox', 'imperial'],
  ['Pacific/Honolulu', 'imperial'],
  ['America/Toronto', 'metric'],
  ['UTC', 'metric'],
])('a phone in %s is offered %s units', (zone, units) => {
  expect(usualUnitsIn(zone)).toBe(units);
});

test("a corrected birth date drops the answers that only a child's would need", () => {
  const editor = { today: '2027-06-09', byParent: false, athleteEmail: 'jo@example.com' };
  const answers = profileSetupSchema(editor).parse({
    displayName: 'Jo',
    birthDate: asTypedDate('1965-04-02'),
    sex: 'm',
    units: 'metric',
    heightCm: 180,
    weightKg: 80,
    sport: 'Rowing',
    level: 'elite',
    wakeTime: '06:00',
    allergens: [],
    diets: [],
    schoolLunch: '11:40',
    guardianEmail: 'half typed',
    consent: false,
  });
  expect(profileFromSetup(answers, 'Europe/Berlin', editor)).toMatchObject({
    guardianEmail: null,
    routine: { pins: [] },
  });
});
