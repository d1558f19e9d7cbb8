import { z } from 'zod';
import {
  assertAgeInRange,
  assertGuardianAddress,
  assertMinor,
  isSchoolAge,
  needsGuardianAddress,
  newProfile,
  type ProfileEditor,
} from '../journal/profile';
import { PIN_STARTS } from '../plan/routine';
import { parseOrRefuse, Refusal } from '../refusal';
import { newChildSchema } from './account';
import { emailSchema, timeSchema } from './fields';
import { profileSchema, type Profile } from './profile';
import { asTypedDate, typedDateSchema } from './typedDate';
import { displayNameSchema } from './user';

export const restrictionsSchema = profileSchema.pick({ allergens: true, diets: true });

/** The fields that setting up and editing a profile share. */
export const profileFormSchema = profileSchema
  .omit({ timeZone: true, guardianEmail: true, plateView: true, bottlesMl: true, routine: true })
  .extend({ birthDate: typedDateSchema });
export type ProfileFormValues = z.input<typeof profileFormSchema>;
type ProfileAnswers = z.output<typeof profileFormSchema>;

export const profileFormValuesOf = (profile: Profile): ProfileFormValues => ({
  ...profile,
  birthDate: asTypedDate(profile.birthDate),
});

/** Only what was changed in the form, so that saving undoes nothing done on another phone. */
export function profileChanges(
  opened: Profile,
  answers: Partial<ProfileAnswers>,
): Partial<Profile> {
  const before: Record<string, unknown> = opened;
  return Object.fromEntries(
    Object.entries(answers).filter(([key, value]) => String(before[key]) !== String(value)),
  );
}

function showRefusal(context: z.RefinementCtx, path: string[], rule: () => unknown) {
  try {
    rule();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    context.addIssue({ code: 'custom', path, message: error.message });
  }
}

function guardianAddressOf(
  { birthDate, guardianEmail: typed }: { birthDate: string; guardianEmail: string },
  editor: ProfileEditor,
): string | null {
  if (!needsGuardianAddress(birthDate, editor)) return null;
  const guardianEmail = typed.trim() ? parseOrRefuse(emailSchema, typed) : null;
  assertGuardianAddress({ birthDate, guardianEmail }, editor);
  return guardianEmail;
}

/** Holds the server's rules for a first profile, so that each step can be checked as it is left. */
export function profileSetupSchema(editor: ProfileEditor) {
  const { today, byParent } = editor;
  return profileFormSchema
    .extend({
      displayName: displayNameSchema,
      birthDate: typedDateSchema.pipe(
        z.string().superRefine((birthDate, context) =>
          showRefusal(context, [], () => {
            if (byParent) assertMinor(birthDate, today);
            assertAgeInRange(birthDate, today);
          }),
        ),
      ),
      /** Its time, or null while it isn't pinned. */
      schoolLunch: timeSchema.nullable(),
      guardianEmail: z.string(),
      consent: z.boolean().pipe(byParent ? newChildSchema.shape.consent : z.boolean()),
    })
    .superRefine(
      (answers, context) =>
        showRefusal(context, ['guardianEmail'], () => guardianAddressOf(answers, editor)),
      { when: ({ issues }) => issues.length === 0 },
    );
}
export type SetupValues = z.input<ReturnType<typeof profileSetupSchema>>;
export type SetupAnswers = z.output<ReturnType<typeof profileSetupSchema>>;

/** Those of a saved draft's answers that are valid, so that one from an earlier release is safe too. */
export function answersKeptFrom(
  draft: Record<string, unknown>,
  editor: ProfileEditor,
): Partial<SetupValues> {
  const fields = Object.entries(profileSetupSchema(editor).shape);
  return Object.fromEntries(
    fields.flatMap(([name, field]): unknown[][] =>
      name in draft && field.safeParse(draft[name]).success ? [[name, draft[name]]] : [],
    ),
  );
}

/** Leaves out what was answered for a birth date that has since been corrected. */
export function profileFromSetup(
  answers: SetupAnswers,
  timeZone: string,
  editor: ProfileEditor,
): Profile {
  const { birthDate, schoolLunch: time } = answers;
  const pinned = time !== null && isSchoolAge(birthDate, editor.today);
  const routine = { wakeTimes: [], pins: pinned ? [{ ...PIN_STARTS.schoolLunch, time }] : [] };
  const guardianEmail = guardianAddressOf(answers, editor);
  return profileSchema.parse(newProfile({ ...answers, timeZone, routine, guardianEmail }, editor));
}
