import type { RosterRow } from '@topoff/core/schemas/roster';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Text } from '../Text';
import { PaceBars } from './PaceBars';
import { ReasonLines } from './ReasonLines';
import { waitingText } from './wording';

/** What the roster says of an athlete whose day isn't on this phone. */
export function LastKnownCard({ row }: { row: RosterRow }) {
  const { t } = useTranslation();
  const { attention } = row;
  if (!attention) return <Text color="soft">{waitingText(row)}</Text>;
  return (
    <>
      <Card label={t('roster.athlete.lastKnown')}>
        <ReasonLines reassure attention={attention} />
        <PaceBars roomy standing={{ ...row, attention }} />
      </Card>
      <Text variant="caption" color="secondary">
        {t('roster.athlete.restOnline')}
      </Text>
    </>
  );
}
