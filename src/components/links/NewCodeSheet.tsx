import ShieldX from 'lucide-react-native/icons/shield-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../RowGroup';
import { SettingsRow } from '../SettingsRow';
import { Sheet } from '../Sheet';

interface Props {
  visible: boolean;
  onAnother(): unknown;
  onReplace(): unknown;
  onClose(): void;
}

export function NewCodeSheet({ onAnother, onReplace, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('links.code.renew')}>
      <RowGroup note={t('links.code.alreadyUsed')}>
        <SettingsRow
          icon={UserPlus}
          title={t('links.code.another.title')}
          subtitle={t('links.code.another.hint')}
          onPress={onAnother}
        />
        <SettingsRow
          icon={ShieldX}
          color="warning"
          title={t('links.code.replace.title')}
          subtitle={t('links.code.replace.hint')}
          onPress={onReplace}
        />
      </RowGroup>
    </Sheet>
  );
}
