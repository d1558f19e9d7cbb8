import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/roster/ActionTile';
import { Row } from '../../components/Row';
import { usePermissions } from '../../state/usePermissions';

export function StaffActions({ athleteId, date }: { athleteId: string; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Without an entitlement it still shows, and its screen says how to unlock it.
  const assigns = usePermissions({ athleteId }).denial('assignMeals') !== 'not_allowed';
  return (
    <Row align="stretch">
      {assigns && (
        <ActionTile
          icon={Utensils}
          label={t('roster.athlete.assignMeals')}
          onPress={() => navigation.navigate('AssignMeals', { athleteId, date })}
        />
      )}
      <ActionTile
        icon={Dumbbell}
        label={t('roster.athlete.addWorkout')}
        onPress={() => navigation.navigate('AddWorkout', { athleteId, date })}
      />
      <ActionTile
        icon={Target}
        label={t('roster.athlete.setGoal')}
        onPress={() => navigation.navigate('SetGoal', { athleteId })}
      />
    </Row>
  );
}
