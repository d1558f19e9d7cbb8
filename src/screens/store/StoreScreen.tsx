import { isStaff } from '@topoff/core/permissions';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useHaptics } from '../../components/UiAdaptersProvider';
import { useToast } from '../../components/useToast';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { StaffStore } from './StaffStore';

export function StoreScreen({ navigation, route }: ScreenProps<'Store'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const haptics = useHaptics();
  const { role } = useUser();
  const header = <StackHeader title={t('store.title')} onBack={navigation.goBack} />;

  function celebrate() {
    haptics.saved();
    toast.show(t('store.unlocked'));
    if (route.params?.fromGate && navigation.isFocused()) navigation.goBack();
  }

  if (isStaff(role)) return <StaffStore header={header} onUnlocked={celebrate} />;
  return (
    <Screen header={header}>
      <EmptyState icon={Gift} title={t('store.free.title')} message={t('store.free.message')} />
    </Screen>
  );
}
