import { useNavigation } from '@react-navigation/native';
import { sendMessage } from '@topoff/core/api/messages';
import { denialOf, isStaff } from '@topoff/core/permissions';
import type { Audience } from '@topoff/core/schemas/audience';
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  messageInputSchema,
} from '@topoff/core/schemas/message';
import type { Roster } from '@topoff/core/schemas/roster';
import { membersOf } from '@topoff/core/staff/audience';
import { covers } from '@topoff/core/staff/coverage';
import { sharedWithParents } from '@topoff/core/staff/messages';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Send from 'lucide-react-native/icons/send';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AudienceField } from '../../components/audience/AudienceField';
import { namesText } from '../../components/audience/wording';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { useBinding } from '../../components/forms/useBinding';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { CountedField } from '../../components/messages/CountedField';
import { ReadyTextPills } from '../../components/messages/ReadyTextPills';
import {
  PARENT_TEXTS,
  STAFF_TEXTS,
  wordsFor,
  type ReadyText,
} from '../../components/messages/readyTexts';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/useToast';
import { newId } from '../../services/newId';
import { useUser } from '../../state/useAccount';
import { useApiMutation } from '../../state/useApi';
import { TeamGate } from '../store/TeamGate';
import { OfflineBanner } from '../sync/OfflineBanner';
import { SendTimeField } from './SendTimeField';
import { useTimeText } from './useTimeText';

interface Props {
  header: ReactNode;
  roster: Roster;
  to: Audience;
  text?: ReadyText;
}

const schema = messageInputSchema
  .omit({ id: true })
  .extend({ sendAt: messageInputSchema.shape.sendAt.unwrap().nullable() });

export function ComposeForm({ header, roster, to, text }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const timeText = useTimeText();
  const user = useUser();
  const send = useApiMutation(sendMessage);
  const scroll = useRef<ScrollView>(null);
  const [id] = useState(newId);
  const { control, submit, dirty, watch, setValue } = useSchemaForm({
    schema,
    defaultValues: { audience: to, title: '', body: '', sendAt: null, ...(text && wordsFor(text)) },
    async onSubmit({ sendAt, ...message }) {
      const sent = await send.run({ body: { ...message, id, sendAt: sendAt ?? undefined } });
      const names = sent.teamName ?? namesText(sent.recipientNames, sent.recipientCount);
      toast.show(
        sent.status === 'scheduled'
          ? t('messages.compose.scheduled', { time: timeText(sent.sendAt) })
          : t('messages.compose.sent', { names }),
      );
      navigation.goBack();
    },
  });
  const audience = useBinding({ control, name: 'audience' });
  const sendAt = useBinding({ control, name: 'sendAt' });

  const members = membersOf(roster.items, audience.value);
  const entitled = members.every(row => covers(roster.coverage, row.teamIds));
  const gated = members.length > 1 && denialOf(user, 'messageMany', { entitled }) !== null;
  const copied = members.some(row => sharedWithParents(user.role, row));

  return (
    <Screen
      gap="lg"
      scrollRef={scroll}
      header={header}
      footer={
        <Button
          icon={sendAt.value ? CalendarClock : Send}
          label={t(sendAt.value ? 'messages.compose.schedule' : 'messages.compose.send')}
          disabled={gated}
          onPress={submit}
        />
      }
    >
      <OfflineBanner />
      <AudienceField
        {...audience}
        label={t('messages.compose.to')}
        hint={copied ? t('messages.compose.parentsSee') : undefined}
        roster={roster}
      />
      {gated && <TeamGate compact feature="messages" />}
      <ReadyTextPills
        texts={isStaff(user.role) ? STAFF_TEXTS : PARENT_TEXTS}
        value={{ title: watch('title'), body: watch('body') }}
        onChange={({ title, body }) => {
          setValue('title', title, { shouldValidate: title !== '' });
          setValue('body', body, { shouldValidate: body !== '' });
        }}
      />
      <CountedField
        control={control}
        name="title"
        label={t('messages.compose.title')}
        max={MAX_TITLE_LENGTH}
      />
      <CountedField
        multiline
        control={control}
        name="body"
        label={t('messages.compose.body')}
        max={MAX_BODY_LENGTH}
      />
      <SendTimeField {...sendAt} onGrow={() => scroll.current?.scrollToEnd()} />
      <DiscardGuard dirty={dirty} />
    </Screen>
  );
}
