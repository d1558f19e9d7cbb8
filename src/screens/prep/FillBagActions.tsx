import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { usePermissions } from '../../state/usePermissions';

/** The two ways to give an empty packing list something to hold. */
export function FillBagActions({ athleteId, date }: { athleteId: string; date: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { can } = usePermissions({ athleteId });
  return (
    <Stack gap="xs" align="center">
      {can('planWorkout') && (
        <Button
          pill
          icon={Plus}
          label={t('prep.packing.empty.addWorkout')}
          onPress={() => navigate('AddWorkout', { athleteId, date })}
        />
      )}
      {can('editProfile') && (
        <Button
          variant="quiet"
          label={t('prep.packing.empty.setLunch')}
          onPress={() => navigate('Routine', { athleteId })}
        />
      )}
    </Stack>
  );
}
