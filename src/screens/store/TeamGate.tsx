import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LeadCard } from '../../components/LeadCard';

interface Props {
  feature: 'teams' | 'messages' | 'goals' | 'mealPlans' | 'readOnly';
  /** A banner, above a form or data that stays on the screen. */
  compact?: boolean;
}

/** Says what a locked team feature does, and leads to the Store, which comes back after a purchase. */
export function TeamGate({ feature, compact }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = {
    title: t(`store.gate.${feature}.title`),
    message: t(`store.gate.${feature}.message`),
  };
  const unlock = {
    label: t('store.gate.unlock'),
    onPress: () => navigation.navigate('Store', { fromGate: true }),
  };
  if (compact) return <Banner icon={Lock} {...words} action={unlock} />;
  return (
    <LeadCard eyebrow={t('store.plan')} {...words}>
      <Button pill icon={LockOpen} {...unlock} />
    </LeadCard>
  );
}
