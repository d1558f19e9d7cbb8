import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

export type Setback = 'refused' | 'unavailable' | 'nothingToRestore';

interface Props {
  setback: Setback;
  visible: boolean;
  onClose(): void;
}

export function SetbackSheet({ setback, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      title={t(`store.setbacks.${setback}.title`)}
      footer={
        <Button variant="secondary" label={t('store.setbacks.dismiss')} onPress={sheet.onClose} />
      }
    >
      <Text color="soft">{t(`store.setbacks.${setback}.message`)}</Text>
    </Sheet>
  );
}
