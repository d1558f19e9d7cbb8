import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Row } from '../Row';
import { Text } from '../Text';
import type { Selection } from './useSelection';

interface Props {
  /** Whom the buttons act on. */
  athleteIds: string[];
  shownIds: readonly string[];
  selection: Selection;
  onMessage(athleteIds: string[]): void;
  onAssign?(athleteIds: string[]): void;
}

export function BulkActions({ athleteIds, shownIds, selection, onMessage, onAssign }: Props) {
  const { t } = useTranslation();
  const { ids } = selection;
  const count = athleteIds.length;
  const shortcut = shownIds.some(id => !ids?.has(id))
    ? {
        label: t('roster.select.all', { count: shownIds.length }),
        onPress: () => selection.add(shownIds),
      }
    : { label: t('roster.select.none'), onPress: selection.startOver };

  return (
    <>
      {ids && (
        <Row justify="space-between" wrap>
          <Text variant="strong" aria-live="polite">
            {t('roster.select.count', { count })}
          </Text>
          <Button small variant="quiet" {...shortcut} />
        </Row>
      )}
      <Row wrap>
        {onAssign && (
          <Button
            grow
            variant="secondary"
            disabled={count === 0}
            label={t('roster.select.assign')}
            onPress={() => onAssign(athleteIds)}
          />
        )}
        <Button
          grow
          icon={onAssign ? undefined : Send}
          disabled={count === 0}
          label={t('roster.select.message', { count })}
          onPress={() => onMessage(athleteIds)}
        />
      </Row>
    </>
  );
}
