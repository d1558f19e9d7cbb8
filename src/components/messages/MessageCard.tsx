import type { InboxMessage } from '@topoff/core/schemas/message';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { tint } from '../../theme/tokens';
import { namesText } from '../audience/wording';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  message: InboxMessage;
  time: string;
  isNew: boolean;
}

export function MessageCard({
  message: { title, body, fromName, fromRole, copyOf, canceled },
  time,
  isNew,
}: Props) {
  const { t } = useTranslation();
  const role = t(`common.roles.${fromRole}`);
  const children = namesText(copyOf.map(child => child.displayName));
  return (
    <Card accessible testID="message" style={isNew && styles.new}>
      <Row gap="md" align="flex-start">
        <Avatar name={fromName ?? role} />
        <Stack gap="none" grow>
          <Row justify="space-between" wrap>
            <Text variant="strong">
              {fromName ?? t('messages.inbox.former', { role: role.toLowerCase() })}
            </Text>
            {isNew && <Chip color="mint" label={t('messages.inbox.new')} />}
          </Row>
          <Text variant="caption" color="secondary">
            {fromName ? t('messages.inbox.from', { role, time }) : time}
          </Text>
        </Stack>
      </Row>
      <Stack gap="xs">
        <Text variant="subheading">{title}</Text>
        <Text color="soft">{body}</Text>
      </Stack>
      {children ? (
        <Row wrap>
          <Chip label={t('messages.to', { names: children })} />
          {canceled && <Chip color="warning" label={t('messages.copies.canceled')} />}
        </Row>
      ) : null}
      {canceled && (
        <Text variant="caption" color="secondary">
          {t('messages.copies.whyCanceled')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ new: { borderColor: tint('mint', 0.45) } });
