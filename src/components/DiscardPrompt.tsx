import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { Button } from './Button';
import { Row } from './Row';

export function DiscardPrompt({ onKeep, onDiscard }: { onKeep(): void; onDiscard(): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="warning"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
      />
      <Row wrap>
        <Button grow variant="danger" label={t('common.discard.confirm')} onPress={onDiscard} />
        <Button grow label={t('common.discard.cancel')} onPress={onKeep} />
      </Row>
    </>
  );
}
