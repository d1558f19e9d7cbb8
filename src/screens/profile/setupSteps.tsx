import {
  isSchoolAge,
  needsGuardianAddress,
  type ProfileEditor,
} from '@topoff/core/journal/profile';
import type { SetupValues } from '@topoff/core/schemas/profileForm';
import type { ReactNode } from 'react';
import {
  AboutFields,
  BodyFields,
  FoodFields,
  SportFields,
  WakeTimeField,
} from '../../components/profile/ProfileFields';
import {
  ChildNameField,
  ConsentFields,
  GuardianField,
  SchoolLunchFields,
} from '../../components/profile/SetupFields';
import type { profile } from '../../i18n/en/profile';
import { PrivacyButton } from '../account/PrivacyButton';
import { SetupPreviewSection } from './SetupPreviewSection';

type StepName = keyof typeof profile.steps;
export type StepParams = Record<StepName, undefined>;

export interface Step {
  name: StepName;
  /** These must be right before the step can be left. */
  fields: (keyof SetupValues)[];
  content: ReactNode;
}

/** The steps for this athlete, as far as their birth date is known. */
export function setupSteps(editor: ProfileEditor, birthDate: string | undefined): Step[] {
  const { today, byParent } = editor;
  const steps: Step[] = [
    {
      name: 'about',
      fields: ['displayName', 'birthDate', 'sex'],
      content: (
        <>
          {byParent && <ChildNameField />}
          <AboutFields today={today} />
        </>
      ),
    },
    { name: 'body', fields: ['heightCm', 'weightKg'], content: <BodyFields /> },
    { name: 'sport', fields: ['sport', 'level'], content: <SportFields quickChoices /> },
    {
      name: 'day',
      fields: ['wakeTime', 'schoolLunch'],
      content: (
        <>
          <WakeTimeField />
          {!!birthDate && isSchoolAge(birthDate, today) && <SchoolLunchFields />}
        </>
      ),
    },
    { name: 'food', fields: ['allergens', 'diets'], content: <FoodFields /> },
  ];
  if (byParent) {
    const content = (
      <>
        <ConsentFields />
        <PrivacyButton />
      </>
    );
    steps.push({ name: 'consent', fields: ['consent'], content });
  }
  if (birthDate && needsGuardianAddress(birthDate, editor)) {
    steps.push({ name: 'guardian', fields: ['guardianEmail'], content: <GuardianField /> });
  }
  return [
    ...steps,
    { name: 'preview', fields: [], content: <SetupPreviewSection editor={editor} /> },
  ];
}
