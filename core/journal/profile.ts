import { ageOn, shiftDate } from '../dates';
import { fieldRefusal, invalidField } from '../refusal';
import {
  ADULT_AGE,
  AGE,
  CONSENT_AGE,
  isMinor,
  isUnderConsentAge,
  profileSchema,
  type Athlete,
  type Profile,
  type ProfileInput,
} from '../schemas/profile';
import { definedOf } from './writeContext';

export const PROFILE_KEYS = profileSchema.keyof().options;
const SOON_DAYS = 90;

export interface ProfileEditor {
  /** The athlete's date. */
  today: string;
  byParent: boolean;
  /** The athlete's own address, where they have one and it is known. */
  athleteEmail: string | null;
  /** The athlete is a child with no sign-in. */
  managed?: boolean;
}

export function statusOf(birthDate: string, today: string, hasParent: boolean): Athlete['status'] {
  return isUnderConsentAge(birthDate, today) && !hasParent ? 'pending_guardian' : 'active';
}

/** Whether the athlete's own screens show portions in place of kcal and grams. */
export function showsPlate(
  profile: Pick<Profile, 'plateView' | 'birthDate'>,
  today: string,
): boolean {
  return profile.plateView ?? isUnderConsentAge(profile.birthDate, today);
}

export function assertAgeInRange(birthDate: string, today: string): void {
  const age = ageOn(birthDate, today);
  if (age < AGE.min || age > AGE.max) {
    throw invalidField(
      'birthDate',
      'age_out_of_range',
      `Topoff is for ages ${AGE.min} to ${AGE.max}.`,
    );
  }
}

/** A parent can make a profile only for a minor. */
export function assertMinor(birthDate: string, today: string): void {
  if (!isMinor(birthDate, today)) {
    const message = `From ${ADULT_AGE}, athletes make their own account.`;
    throw invalidField('birthDate', 'child_is_adult', message);
  }
}

/** Many turn 18 in their last school year. */
export const isSchoolAge = (birthDate: string, today: string) =>
  ageOn(birthDate, today) <= ADULT_AGE;

export const needsGuardianAddress = (birthDate: string, { byParent, today }: ProfileEditor) =>
  !byParent && isUnderConsentAge(birthDate, today);

export function assertGuardianAddress(
  { birthDate, guardianEmail }: Pick<Profile, 'birthDate' | 'guardianEmail'>,
  editor: ProfileEditor,
): void {
  if (!needsGuardianAddress(birthDate, editor)) {
    return;
  }
  if (guardianEmail === null) {
    throw invalidField(
      'guardianEmail',
      'guardian_email_needed',
      "Under 13, we need a parent's email.",
    );
  }
  if (mailboxOf(guardianEmail) === mailboxOf(editor.athleteEmail ?? '')) {
    throw invalidField(
      'guardianEmail',
      'guardian_email_own',
      "Use your parent's email, not your own.",
    );
  }
}

/** sam+mom@example.com reaches sam@example.com. */
export const mailboxOf = (email: string) => email.replace(/\+[^@]*@/, '@');

export function newProfile(input: ProfileInput, editor: ProfileEditor): Profile {
  const profile: Profile = {
    ...input,
    units: input.units ?? 'metric',
    guardianEmail: input.guardianEmail ?? null,
    allergens: input.allergens ?? [],
    diets: input.diets ?? [],
    plateView: input.plateView ?? null,
    bottlesMl: input.bottlesMl ?? [],
    routine: input.routine ?? { wakeTimes: [], pins: [] },
  };
  assertAgeInRange(profile.birthDate, editor.today);
  assertGuardianAddress(profile, editor);
  return profile;
}

/** Moving a birthday to next week escapes a rule as surely as moving it to last week. */
function escapesAgeRule(birthDate: string, edited: string, today: string): boolean {
  const age = ageOn(birthDate, today);
  const adultSoon = !isMinor(edited, shiftDate(today, SOON_DAYS));
  return edited < birthDate && (age < CONSENT_AGE || (age < ADULT_AGE && adultSoon));
}

function assertMayMoveBirthDate(
  from: string,
  to: string,
  { today, byParent, managed }: ProfileEditor,
): void {
  if (!byParent && escapesAgeRule(from, to, today)) {
    throw fieldRefusal(
      403,
      'birthDate',
      'parent_needed',
      'Only a linked parent can make this change to your birth date.',
    );
  }
  // Anyone can choose the parent role, and this would make them the account's guardian.
  const becomesChild = !isUnderConsentAge(from, today) && isUnderConsentAge(to, today);
  if (byParent && becomesChild && !managed) {
    throw fieldRefusal(
      403,
      'birthDate',
      'athlete_needed',
      `Only the athlete can change this to under ${CONSENT_AGE}. We then email a parent for consent.`,
    );
  }
}

export function editedProfile<P extends Profile>(
  current: P,
  patch: Partial<Profile>,
  editor: ProfileEditor,
): P {
  const edited = { ...current, ...definedOf(patch, PROFILE_KEYS) };
  if (edited.birthDate !== current.birthDate) {
    assertAgeInRange(edited.birthDate, editor.today);
    assertMayMoveBirthDate(current.birthDate, edited.birthDate, editor);
  }
  if (edited.birthDate !== current.birthDate || edited.guardianEmail !== current.guardianEmail) {
    assertGuardianAddress(edited, editor);
  }
  return edited;
}
