import { useNavigation } from '@react-navigation/native';
import { fatShareOf, isFatHeavy } from '@topoff/core/plan/adjustments';
import { dayTargets } from '@topoff/core/plan/dayTargets';
import type { Athlete } from '@topoff/core/schemas/profile';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { formatPercent } from '../../i18n/formatAmounts';
import { useDay } from '../../state/useJournal';
import { usePermissions } from '../../state/usePermissions';

/** Points a dietitian to the adjustments when the formulas leave too much of a day to fat. */
export function FatPointer({ athlete, date }: { athlete: Athlete; date: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const athleteId = athlete.userId;
  const day = useDay(athleteId, date).data;
  const mayAdjust = usePermissions({ athleteId }).can('adjustTargets');
  if (!mayAdjust || !day || !isFatHeavy(day.plan)) return null;
  // A past day keeps its plan, even once adjustments have put days like it right.
  if (!isFatHeavy(dayTargets(athlete, date, day.workouts))) return null;

  return (
    <Banner
      icon={SlidersHorizontal}
      title={t('adjustments.pointer.title', { share: formatPercent(100 * fatShareOf(day.plan)) })}
      message={t('adjustments.pointer.message')}
      action={{
        label: t('adjustments.pointer.action'),
        onPress: () => navigate('Adjustments', { athleteId, date }),
      }}
    />
  );
}
