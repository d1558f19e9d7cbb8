import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useTranslation } from 'react-i18next';
import { BelowTheFold } from '../../components/BelowTheFold';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { TabHeader } from '../../components/TabHeader';
import type { TabProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { useAthlete } from '../../state/useAthlete';
import { SignOutRow } from '../account/SignOutRow';
import { RemindersSection } from '../reminders/RemindersSection';
import { SyncNotices } from '../sync/SyncNotices';
import { DisplaySection } from './DisplaySection';
import { IdentitySection } from './IdentitySection';
import { PeopleSection } from './PeopleSection';
import { PlanSection } from './PlanSection';

export function SettingsScreen({ navigation }: TabProps<'Settings'>) {
  const { t } = useTranslation();
  const { id, role } = useUser();
  const athlete = useAthlete(role === 'athlete' ? id : undefined).data;
  return (
    <Screen
      header={<TabHeader eyebrow={t('settings.eyebrow')} title={t('navigation.tabs.Settings')} />}
    >
      <SyncNotices />
      <IdentitySection athlete={athlete} />
      <PeopleSection />
      {athlete && <PlanSection athlete={athlete} />}
      <DisplaySection athlete={athlete} />
      <BelowTheFold>
        <RemindersSection />
        <RowGroup label={t('settings.groups.general')} note={t('settings.guidance')}>
          <SettingsRow
            icon={UserCog}
            color="water"
            title={t('account.title')}
            subtitle={t('account.hint')}
            onPress={() => navigation.navigate('Account')}
          />
          <SettingsRow
            icon={ShoppingBag}
            color="carbs"
            title={t('settings.store')}
            subtitle={t('settings.storeHint')}
            onPress={() => navigation.navigate('Store')}
          />
          <SettingsRow
            icon={ShieldCheck}
            title={t('account.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <SignOutRow />
        </RowGroup>
      </BelowTheFold>
    </Screen>
  );
}
