import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../state/useAthlete';
import { usePermissions } from '../../state/usePermissions';

interface Props {
  athleteId: string;
  date: string;
}

/** For a rest day, which may be one only because nobody has entered the training yet. */
export const WorkoutPointer = memo(function ({ athleteId, date }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday(athleteId);
  const { can } = usePermissions({ athleteId });
  if (date < today || !can('planWorkout')) return null;
  return (
    <ListRow
      icon={Dumbbell}
      color="fat"
      title={t(date === today ? 'today.noWorkout.today' : 'today.noWorkout.later')}
      subtitle={t('today.noWorkout.hint')}
      onPress={() => navigation.navigate('AddWorkout', { athleteId, date })}
    />
  );
});
