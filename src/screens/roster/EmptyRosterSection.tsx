import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function EmptyRosterSection({ isParent }: { isParent: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon={Users}
        title={t(isParent ? 'roster.family.emptyTitle' : 'roster.empty.title')}
        message={t(isParent ? 'roster.family.emptyMessage' : 'roster.empty.message')}
      />
      {isParent && (
        <Button
          variant="secondary"
          icon={UserPlus}
          label={t('roster.family.addChild')}
          onPress={() => navigation.navigate('AddChild')}
        />
      )}
    </>
  );
}
