import type { RosterRow } from '@topoff/core/schemas/roster';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatFacts } from '../../i18n/formatLists';
import { colors, radius, space } from '../../theme/tokens';
import { Avatar } from '../Avatar';
import { CheckMark } from '../CheckMark';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { PaceBars } from './PaceBars';
import { ReasonLines } from './ReasonLines';
import { WaitingRow } from './WaitingRow';
import { spokenRow, type Standing } from './wording';

interface Props {
  row: RosterRow;
  lastLogAgo: string | null;
  showSport: boolean;
  /** Left out unless athletes are being selected. */
  checked?: boolean;
  /** Open in the pane beside the list. */
  open: boolean;
  onOpen(athleteId: string): void;
  onToggle(athleteId: string): void;
}

const AVATAR_SIZE = 40;

const hasFigures = (row: RosterRow): row is RosterRow & Standing => !!row.attention;

type FactsProps = Pick<Props, 'lastLogAgo' | 'showSport'> & { row: RosterRow & Standing };

// Apart, so that starting to select redraws only each row's mark.
const Facts = memo(function ({ row, lastLogAgo, showSport }: FactsProps) {
  return (
    <Stack gap="xs" grow>
      <Stack gap="none">
        <Row justify="space-between" wrap lineGap="none">
          <Text variant="strong">{row.displayName}</Text>
          <Text variant="small" color="secondary">
            {formatFacts([showSport && row.sport, lastLogAgo])}
          </Text>
        </Row>
        <ReasonLines attention={row.attention} />
      </Stack>
      <PaceBars standing={row} />
    </Stack>
  );
});

export const AthleteRow = memo(function ({
  row,
  lastLogAgo,
  showSport,
  checked,
  open,
  onOpen,
  onToggle,
}: Props) {
  const { athleteId, displayName } = row;
  if (!hasFigures(row)) return <WaitingRow row={row} />;
  const selecting = checked !== undefined;
  return (
    <Tappable
      testID="athlete-row"
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={checked}
      aria-label={spokenRow(row, lastLogAgo)}
      onPress={() => (selecting ? onToggle : onOpen)(athleteId)}
      onLongPress={() => onToggle(athleteId)}
      style={[styles.row, (checked ?? open) && styles.outlined]}
    >
      {selecting ? (
        <Stack align="center" style={styles.leading}>
          <CheckMark checked={checked} />
        </Stack>
      ) : (
        <Avatar name={displayName} size={AVATAR_SIZE} />
      )}
      <Facts row={row} lastLogAgo={lastLogAgo} showSport={showSport} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.lg,
    paddingBottom: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  outlined: { borderColor: colors.mint },
  leading: { width: AVATAR_SIZE },
});
