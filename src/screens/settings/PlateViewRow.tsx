import { showsPlate } from '@topoff/core/journal/profile';
import type { Athlete } from '@topoff/core/schemas/profile';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useGuardedPress } from '../../components/useGuardedPress';
import { useToday } from '../../state/useAthlete';
import { useJournalActions } from '../../state/useJournal';

export function PlateViewRow({ athlete }: { athlete: Athlete }) {
  const { t } = useTranslation();
  const on = showsPlate(athlete, useToday(athlete.userId));
  const { editProfile } = useJournalActions(athlete.userId);
  const toggle = useGuardedPress(() => editProfile({ plateView: !on }));
  return (
    <SwitchRow
      icon={Utensils}
      title={t('settings.plateView')}
      subtitle={t('settings.plateViewHint')}
      value={on}
      onChange={toggle}
    />
  );
}
