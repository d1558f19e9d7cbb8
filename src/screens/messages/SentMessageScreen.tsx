import { cancelMessage, getSentMessage } from '@topoff/core/api/messages';
import type { MessageReport } from '@topoff/core/schemas/message';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Loaded } from '../../components/Loaded';
import { RecipientList } from '../../components/messages/RecipientList';
import { recipientsText } from '../../components/messages/wording';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import type { ScreenProps } from '../../navigation/params';
import { useApiMutation, useApiQuery } from '../../state/useApi';
import { OfflineBanner } from '../sync/OfflineBanner';
import { useTimeText } from './useTimeText';

export function SentMessageScreen({ navigation, route }: ScreenProps<'SentMessage'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const timeText = useTimeText();
  const request = { params: { id: route.params.messageId } };
  const { data, error, refetch } = useApiQuery(getSentMessage, request);
  const cancel = useApiMutation(cancelMessage);
  const asking = useSheet<MessageReport>();
  const canceled = useRef(false);
  // The server forgets a canceled message before this screen has slid away.
  const report = data ?? asking.subject;

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t('messages.sent.title')}
          subtitle={report && recipientsText(report)}
          onBack={navigation.goBack}
        />
      }
      footer={
        report?.status === 'scheduled' && (
          <Button
            variant="secondary"
            label={t('messages.cancel.action')}
            onPress={() => asking.open(report)}
          />
        )
      }
    >
      <OfflineBanner />
      <Loaded from={{ data: report, error, refetch }}>
        {loaded => <RecipientList report={loaded} time={timeText(loaded.sendAt)} />}
      </Loaded>
      <ConfirmSheet
        {...asking.props}
        danger
        title={t('messages.cancel.title')}
        message={t('messages.cancel.message')}
        confirmLabel={t('messages.cancel.action')}
        cancelLabel={t('messages.cancel.keep')}
        onConfirm={async () => {
          await cancel.run(request);
          canceled.current = true;
          toast.show(t('messages.cancel.done'));
        }}
        onClosed={() => canceled.current && navigation.goBack()}
      >
        {asking.subject?.recipients.some(one => one.sharedWithParents) && (
          <Text color="soft">{t('messages.cancel.parentsSee')}</Text>
        )}
      </ConfirmSheet>
    </Screen>
  );
}
