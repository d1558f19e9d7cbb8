import { useNavigation } from '@react-navigation/native';
import { daysBetween } from '@topoff/core/dates';
import Backpack from 'lucide-react-native/icons/backpack';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useWallClock } from '../../state/useAthlete';

const EVENING = 17 * 60;

/** Shows this evening, and on tomorrow's own page. */
export const PackPointer = memo(function ({
  athleteId,
  date,
}: {
  athleteId: string;
  date: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useWallClock(athleteId);
  const ahead = daysBetween(now.date, date);
  if (ahead !== 1 && !(ahead === 0 && now.minute >= EVENING)) return null;
  return (
    <ListRow
      icon={Backpack}
      color="carbs"
      title={t('today.pack.title')}
      subtitle={t('today.pack.hint')}
      onPress={() => navigation.navigate('Packing', { athleteId })}
    />
  );
});
