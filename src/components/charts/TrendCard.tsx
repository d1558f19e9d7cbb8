import type { Trend } from '@topoff/core/progress/trend';
import { useState } from 'react';
import { formatDay } from '../../i18n/formatDates';
import { t } from '../../i18n/i18n';
import { nutrientColors } from '../../theme/tokens';
import { Card } from '../Card';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { ChartKey } from './ChartKey';
import { DayBars } from './DayBars';
import { readingText, type Voice } from './wording';

interface Props {
  trend: Trend;
  today: string;
  voice: Voice;
}

function averageNote({ average }: Trend) {
  if (!average) return t('charts.nothingYet');
  if (average.over === 'todaySoFar') return t('charts.onlyToday');
  const over = t('charts.over', { count: average.loggedDays });
  return average.over === 'earlierDays' ? t('charts.beforeToday', { over }) : over;
}

function dayNote({ date, amount }: Trend['days'][number], today: string) {
  if (date === today) return t('charts.soFar');
  return amount === null ? t('charts.unknown') : t('charts.tapAgain');
}

/** One measure day by day. It reads out the average, or the day that was tapped. */
export function TrendCard({ trend, today, voice }: Props) {
  const [chosenDate, setChosenDate] = useState<string>();
  const { measure } = trend;
  const day = trend.days.find(({ date }) => date === chosenDate);
  const { amount, target } = readingText(measure, day ?? trend.average, voice);

  return (
    <Card>
      <Stack gap="none" accessible aria-live="polite" testID="chart-readout">
        <Text variant="captionStrong" color={nutrientColors[measure]}>
          {t('charts.heading', {
            measure: t(`common.nutrients.${measure}`),
            when: day ? formatDay(day.date, today) : t('charts.average'),
          })}
        </Text>
        <Row align="baseline" wrap lineGap="none">
          <Text variant="value">{amount}</Text>
          <Text variant="caption" color="soft">
            {target}
          </Text>
        </Row>
        <Text variant="small" color="secondary">
          {day ? dayNote(day, today) : averageNote(trend)}
        </Text>
      </Stack>
      <DayBars trend={trend} voice={voice} chosenDate={day?.date} onChoose={setChosenDate} />
      <ChartKey color={nutrientColors[measure]} />
    </Card>
  );
}
