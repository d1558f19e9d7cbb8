import { basisOn, firstBasis, revisedBases } from '../bases';
import { editedProfile, newProfile, showsPlate, statusOf } from '../profile';

const today = '2027-06-12';
const self = { today, byParent: false, athleteEmail: 'sam@example.com' };
const input = {
  birthDate: '2011-01-01',
  sex: 'f',
  heightCm: 165,
  weightKg: 55,
  sport: 'Swimming',
  level: 'competitive',
  wakeTime: '07:00',
  timeZone: 'UTC',
};
const childInput = { ...input, birthDate: '2016-01-01', guardianEmail: 'pat@example.com' };

describe('profiles', () => {
  test.each([
    [{ ...input, birthDate: '2020-01-01' }, 'ages 8 to 80'],
    [{ ...input, birthDate: '1940-01-01' }, 'ages 8 to 80'],
    [{ ...childInput, guardianEmail: null }, "need a parent's email"],
    [{ ...childInput, guardianEmail: 'sam+mom@example.com' }, 'not your own'],
  ])('refuse bad input %#', (bad, message) => {
    expect(() => newProfile(bad, self)).toThrow(message);
  });

  test('keep an allergy that an edit leaves out', () => {
    const profile = newProfile({ ...input, allergens: ['peanut'] }, self);
    expect(editedProfile(profile, { weightKg: 56, allergens: undefined }, self)).toMatchObject({
      weightKg: 56,
      allergens: ['peanut'],
    });
  });

  test.each([
    [input, '2005-01-01'],
    [input, '2009-06-13'],
    [childInput, '2012-01-01'],
    [childInput, '2014-06-13'],
  ])('let only a parent move a birth date past an age rule %#', (start, birthDate) => {
    const profile = newProfile(start, self);
    expect(() => editedProfile(profile, { birthDate }, self)).toThrow('Only a linked parent');
    expect(editedProfile(profile, { birthDate }, { ...self, byParent: true }).birthDate).toBe(
      birthDate,
    );
  });

  test('let a teenager correct a birth date that escapes nothing', () => {
    const patch = { birthDate: '2010-01-01' };
    expect(editedProfile(newProfile(input, self), patch, self)).toMatchObject(patch);
  });

  test('are locked until a parent links or the 13th birthday', () => {
    expect(statusOf('2014-06-13', today, false)).toBe('pending_guardian');
    expect(statusOf('2014-06-13', today, true)).toBe('active');
    expect(statusOf('2014-06-12', today, false)).toBe('active');
  });

  test('show the plate under 13 unless it is switched', () => {
    expect(showsPlate({ ...childInput, plateView: null }, today)).toBe(true);
    expect(showsPlate({ ...input, plateView: null }, today)).toBe(false);
    expect(showsPlate({ ...input, plateView: true }, today)).toBe(true);
  });
});

describe('plan bases', () => {
  const first = [
    firstBasis({ ...newProfile(input, self), sweatMlPerHour: null, adjustments: null }),
  ];

  test('leave past days as they were', () => {
    const bases = revisedBases(first, { weightKg: 60 }, today);
    expect(['2027-06-11', today, '2027-07-01'].map(date => basisOn(bases, date).weightKg)).toEqual([
      55, 60, 60,
    ]);
  });

  test('carry a change that synced late through the changes made since', () => {
    const bases = revisedBases(
      revisedBases(first, { heightCm: 170 }, today),
      { weightKg: 60 },
      '2027-06-10',
    );
    expect(basisOn(bases, '2027-06-10')).toMatchObject({ heightCm: 165, weightKg: 60 });
    expect(basisOn(bases, today)).toMatchObject({ heightCm: 170, weightKg: 60 });
  });
});
