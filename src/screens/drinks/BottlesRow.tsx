import type { Athlete } from '@topoff/core/schemas/profile';
import Milk from 'lucide-react-native/icons/milk';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';
import { useSheet } from '../../components/useSheet';
import { formatVolume } from '../../i18n/formatAmounts';
import { formatFacts } from '../../i18n/formatLists';
import { useAthlete } from '../../state/useAthlete';
import { useUnits } from '../../state/usePreferences';
import { BottlesSheet } from './BottlesSheet';

export function BottlesRow({ athleteId }: { athleteId: string }) {
  const { t } = useTranslation();
  const units = useUnits();
  const athlete = useAthlete(athleteId).data;
  const sheet = useSheet<Athlete>();
  if (!athlete) return null;

  const sizes = formatFacts(athlete.bottlesMl.map(ml => formatVolume(ml, units)));
  return (
    <>
      <SettingsRow
        icon={Milk}
        color="water"
        title={t('drinks.bottles.title')}
        subtitle={sizes || t('drinks.bottles.none')}
        onPress={() => sheet.open(athlete)}
      />
      {sheet.subject && <BottlesSheet key={sheet.key} {...sheet.props} athlete={sheet.subject} />}
    </>
  );
}
