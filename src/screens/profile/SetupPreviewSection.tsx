import { showsPlate, type ProfileEditor } from '@topoff/core/journal/profile';
import { planDay } from '@topoff/core/plan/planDay';
import { isMinor } from '@topoff/core/schemas/profile';
import { profileFromSetup, profileSetupSchema } from '@topoff/core/schemas/profileForm';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RestrictionChips } from '../../components/meals/RestrictionChips';
import { PlanPreview } from '../../components/profile/PlanPreview';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAdapters } from '../../state/DataProvider';

const UNSAVED = { athleteId: '', computedAt: '' };

export function SetupPreviewSection({ editor }: { editor: ProfileEditor }) {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const answers = profileSetupSchema(editor).safeParse(useWatch()).data;
  if (!answers) return null;

  const { today } = editor;
  const profile = profileFromSetup(answers, clock.timeZone(), editor);
  const facts = { ...profile, sweatMlPerHour: null, adjustments: null };
  return (
    <Stack>
      <PlanPreview
        plan={planDay(facts, { date: today, workouts: [] }, UNSAVED)}
        plate={showsPlate(profile, today)}
        atLeast={isMinor(profile.birthDate, today)}
      />
      <RestrictionChips eater={profile} />
      <Text variant="caption" color="secondary">
        {t('settings.guidance')}
      </Text>
    </Stack>
  );
}
