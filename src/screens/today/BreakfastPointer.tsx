import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../state/useAthlete';
import type { AthleteDay } from './LoadedDay';

/** Early training turns breakfast into a snack, which leaves lunch and dinner very large. */
export function BreakfastPointer({ athlete: { userId: athleteId }, day }: AthleteDay) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday(athleteId);
  if (day.date < today || day.plan.meals.some(meal => meal.slot === 'breakfast')) return null;
  return (
    <ListRow
      icon={Pin}
      color="soft"
      title={t('today.noBreakfast.title')}
      subtitle={t('today.noBreakfast.hint')}
      onPress={() => navigation.navigate('Routine', { athleteId })}
    />
  );
}
