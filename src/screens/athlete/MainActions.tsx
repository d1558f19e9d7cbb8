import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';

interface Props {
  athleteId: string;
  date: string;
  isParent: boolean;
  /** A child without a phone has no inbox for a parent's note. */
  managed: boolean;
}

export function MainActions({ athleteId, date, isParent, managed }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const compose = () => navigation.navigate('Compose', { athleteIds: [athleteId] });
  if (!isParent) {
    return <Button icon={Send} label={t('roster.athlete.sendNotification')} onPress={compose} />;
  }
  return (
    <Row wrap>
      <Button
        grow
        variant={managed ? 'primary' : 'secondary'}
        label={t('roster.athlete.addWorkout')}
        onPress={() => navigation.navigate('AddWorkout', { athleteId, date })}
      />
      {!managed && <Button grow label={t('roster.athlete.sendNote')} onPress={compose} />}
    </Row>
  );
}
