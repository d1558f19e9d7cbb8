import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { MyCodeSection } from '../links/MyCodeSection';

interface Props {
  isParent: boolean;
  onEnterCode(): void;
}

export function EmptyRosterSection({ isParent, onEnterCode }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon={Users}
        title={t(isParent ? 'roster.family.emptyTitle' : 'roster.empty.title')}
        message={t(isParent ? 'roster.family.emptyMessage' : 'roster.empty.message')}
      />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon={KeyRound}
          label={t('links.enter.action')}
          onPress={onEnterCode}
        />
        {isParent && (
          <Button
            grow
            variant="secondary"
            icon={UserPlus}
            label={t('roster.family.addChild')}
            onPress={() => navigation.navigate('AddChild')}
          />
        )}
      </Row>
      <MyCodeSection />
    </>
  );
}
