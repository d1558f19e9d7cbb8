import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../i18n/formatDates';
import { space } from '../../theme/tokens';
import { Avatar } from '../Avatar';
import { BelowTheFold } from '../BelowTheFold';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import {
  isChecked,
  newOwnerAt,
  type ChecklistGroup,
  type ChecklistLine,
  type Ticks,
} from './checklist';
import { ChecklistRow } from './ChecklistRow';

interface Props {
  groups: readonly ChecklistGroup[];
  ticks: Ticks;
  today: string;
  onCheck(keys: readonly string[], checked: boolean): void;
}

const SCREENFUL = 8;

export function ChecklistGroups({ groups, ticks, today, onCheck }: Props) {
  const { t } = useTranslation();

  function rowOf(line: ChecklistLine) {
    const checked = isChecked(line, ticks);
    const [earliest = today] = line.keys.map(key => ticks[key]).sort();
    // The amounts move on each day, so an older tick says how old it is.
    const dated = checked && earliest < today;
    return (
      <ChecklistRow
        key={line.keys.join()}
        line={line}
        checked={checked}
        note={dated ? t('prep.checkedOn', { date: formatDate(earliest) }) : undefined}
        onCheck={onCheck}
      />
    );
  }

  return groups.map(({ label, lines }, index) => {
    const owner = newOwnerAt(groups, index);
    const linesAbove = groups.slice(0, index).flatMap(group => group.lines).length;
    const Place = linesAbove < SCREENFUL ? Fragment : BelowTheFold;
    return (
      <Place key={index}>
        {owner ? (
          <Row style={styles.owner}>
            <Avatar name={owner} size={32} />
            <Text variant="subheading" role="heading" grow>
              {owner}
            </Text>
          </Row>
        ) : null}
        <RowGroup label={label}>{lines.map(rowOf)}</RowGroup>
      </Place>
    );
  });
}

const styles = StyleSheet.create({ owner: { marginTop: space.lg, marginBottom: -space.sm } });
