import type { MessageReport, Recipient } from '@topoff/core/schemas/message';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Banner } from '../Banner';
import { Chip } from '../Chip';
import { LeadCard } from '../LeadCard';
import { PersonRow } from '../links/PersonRow';
import { Row } from '../Row';
import { RecyclingList } from '../RecyclingList';
import { SectionLabel } from '../SectionLabel';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { DeliveryChip } from './DeliveryChip';

export function RecipientList({ report, time }: { report: MessageReport; time: string }) {
  const { t } = useTranslation();
  const { title, body, status, recipients, deliveredCount } = report;
  const count = recipients.length;

  const header = (
    <Stack>
      <LeadCard eyebrow={`${t(`messages.sent.${status}`)} · ${time}`} title={title}>
        <Text color="soft">{body}</Text>
      </LeadCard>
      {status === 'failed' && <Banner tone="warning" message={t('messages.sent.whyFailed')} />}
      {status === 'sent' && deliveredCount < count && (
        <Banner message={t('messages.sent.whyNotDelivered')} />
      )}
      {count > 0 && <SectionLabel>{t('messages.audience.athletes', { count })}</SectionLabel>}
    </Stack>
  );

  const renderRecipient = ({ item }: { item: Recipient }) => (
    <View style={styles.line}>
      <PersonRow
        testID="recipient"
        name={item.displayName}
        subtitle={item.sharedWithParents ? t('messages.sent.parentsSee') : undefined}
      >
        {status === 'sent' && (
          <Row gap="xs" wrap>
            <DeliveryChip delivered={item.delivery === 'delivered' ? 1 : 0} of={1} />
            {item.read && <Chip icon={Eye} color="mint" label={t('messages.sent.read')} />}
          </Row>
        )}
      </PersonRow>
    </View>
  );

  return (
    <RecyclingList
      tabIndex={0}
      data={recipients}
      keyExtractor={({ athleteId }) => athleteId}
      renderItem={renderRecipient}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.line}
    />
  );
}

const styles = StyleSheet.create({ line: { paddingBottom: space.sm } });
