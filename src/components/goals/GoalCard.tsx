import type { GoalProgress } from '@topoff/core/schemas/goal';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import { formatNumber, formatPercent } from '../../i18n/formatAmounts';
import { formatDate } from '../../i18n/formatDates';
import { formatFacts } from '../../i18n/formatLists';
import { t } from '../../i18n/i18n';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { IconTile } from '../icons/IconTile';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { RowText } from '../RowText';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { goalName, isReached, METRICS } from './metrics';

export interface GoalView {
  today: string;
  minor: boolean;
  plate?: boolean;
  onRemove?(goal: GoalProgress): void;
}

type Props = GoalView & { goal: GoalProgress };

function progressText({ goal: { metric, current }, plate }: Props): string {
  const { format, isNutrient } = METRICS[metric];
  if (isNutrient && plate) {
    const percent = Math.min(100, Math.floor((100 * current.value) / current.target));
    return t('goals.share', { percent: formatPercent(percent) });
  }
  return t('goals.progress', {
    value: formatNumber(current.value),
    target: format(current.target),
  });
}

function targetText({ goal: { metric, period, target }, minor, plate }: Props): string {
  const { format, isNutrient } = METRICS[metric];
  if (isNutrient && plate) return t(`goals.${period}.name`);
  const amount = t(`goals.${period}.per`, { amount: format(target) });
  return isNutrient && minor ? t('goals.atLeast', { amount }) : amount;
}

function termsText(props: Props) {
  const { startDate, endDate } = props.goal;
  return formatFacts([
    targetText(props),
    startDate > props.today && t('goals.starts', { date: formatDate(startDate, 'monthDay') }),
    endDate && t('goals.until', { date: formatDate(endDate, 'monthDay') }),
  ]);
}

export function GoalCard(props: Props) {
  const { goal, today, onRemove } = props;
  const { metric, period, status, current, periodsMet, periodsSoFar, setByName } = goal;
  const { icon, color } = METRICS[metric];
  const name = t(`goals.metrics.${metric}`);
  const running = status === 'active' && goal.startDate <= today;
  const progress = progressText(props);
  // A day or week that is still open hasn't been missed.
  const decided = running && !isReached(goal) ? periodsSoFar - 1 : periodsSoFar;

  return (
    <Card testID="goal">
      <Row gap="md">
        <IconTile icon={icon} color={color} />
        <RowText title={name} subtitle={termsText(props)} />
        {onRemove && (
          <IconButton
            icon={Trash}
            label={t('goals.remove.label', { name: goalName(goal) })}
            onPress={() => onRemove(goal)}
          />
        )}
      </Row>
      {running && (
        <Stack gap="sm">
          <Row justify="space-between" align="baseline" wrap>
            <Text variant="subheading">{progress}</Text>
            <Text variant="caption" color="secondary">
              {t(`goals.${period}.current`)}
            </Text>
          </Row>
          <ProgressBar
            progress={current.value / current.target}
            label={name}
            valueText={progress}
            color={color}
          />
        </Stack>
      )}
      <Row wrap>
        {running && isReached(goal) && (
          <Chip icon={Check} color="mint" label={t(`goals.${period}.done`)} />
        )}
        {status === 'met' && <Chip icon={Trophy} color="mint" label={t('goals.status.met')} />}
        {status === 'expired' && <Chip label={t('goals.status.expired')} />}
        {periodsSoFar > (running ? 1 : 0) && (
          <Chip label={t(`goals.${period}.record`, { met: periodsMet, count: decided })} />
        )}
        {setByName ? (
          <Text variant="caption" color="secondary">
            {t('goals.setBy', { name: setByName })}
          </Text>
        ) : null}
      </Row>
    </Card>
  );
}
