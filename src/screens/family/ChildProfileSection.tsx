import { useNavigation } from '@react-navigation/native';
import { renameChild } from '@topoff/core/api/children';
import type { Athlete } from '@topoff/core/schemas/profile';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../../components/account/NameSheet';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useSheet } from '../../components/useSheet';
import { useApiMutation } from '../../state/useApi';
import { usePermissions } from '../../state/usePermissions';
import { AllergiesRow } from '../settings/AllergiesRow';
import { PlateViewRow } from '../settings/PlateViewRow';

export function ChildProfileSection({ child }: { child: Athlete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const athleteId = child.userId;
  const { can } = usePermissions({ athleteId });
  const renaming = useApiMutation(renameChild);
  const name = useSheet<string>();
  if (!can('editProfile')) return null;

  return (
    <>
      <RowGroup label={t('family.child.profile')}>
        {can('actAsGuardian') && (
          <SettingsRow
            icon={Pencil}
            color="soft"
            title={t('account.name.change')}
            onPress={() => name.open(child.displayName)}
          />
        )}
        <SettingsRow
          icon={UserPen}
          title={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile', { athleteId })}
        />
        <AllergiesRow athlete={child} />
        <SettingsRow
          icon={AlarmClock}
          title={t('routine.titleForOther')}
          subtitle={t('routine.hint')}
          onPress={() => navigation.navigate('Routine', { athleteId })}
        />
        <PlateViewRow athlete={child} />
      </RowGroup>
      {name.subject !== undefined && (
        <NameSheet
          key={name.key}
          {...name.props}
          name={name.subject}
          onSave={body => renaming.run({ params: { id: athleteId }, body })}
        />
      )}
    </>
  );
}
