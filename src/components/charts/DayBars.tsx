import type { Trend } from '@topoff/core/progress/trend';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../i18n/formatDates';
import { nutrientColors } from '../../theme/tokens';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useHaptics } from '../UiAdaptersProvider';
import { DayBar } from './DayBar';
import { readingText, spokenReading, type Voice } from './wording';

interface Props {
  trend: Trend;
  voice: Voice;
  chosenDate: string | undefined;
  onChoose(date: string | undefined): void;
}

const HEIGHT = 160;
const WEEK = 7;

export function DayBars({ trend: { measure, days }, voice, chosenDate, onChoose }: Props) {
  const haptics = useHaptics();
  const top = Math.max(...days.flatMap(({ amount, target }) => [amount ?? 0, target]));
  const byWeek = days.length > WEEK;
  const labeled = byWeek ? days.filter((_, index) => index % WEEK === 0) : days;

  return (
    <Stack gap="xs">
      <Row gap="none" testID="day-bars">
        {days.map(({ date, ...reading }) => (
          <Tappable
            key={date}
            aria-label={spokenReading(
              formatDate(date, 'long'),
              readingText(measure, reading, voice),
            )}
            onPress={() => {
              haptics.step();
              onChoose(date === chosenDate ? undefined : date);
            }}
            style={[styles.day, (chosenDate ?? date) !== date && styles.faded]}
          >
            <DayBar
              {...reading}
              top={top}
              height={HEIGHT}
              color={nutrientColors[measure]}
              slim={byWeek}
            />
          </Tappable>
        ))}
      </Row>
      <Row gap="none" aria-hidden>
        {labeled.map(({ date }) => (
          <Text
            key={date}
            variant="small"
            color={date === (chosenDate ?? days.at(-1)?.date) ? 'text' : 'secondary'}
            align={byWeek ? 'left' : 'center'}
            grow
            capped
          >
            {formatDate(date, byWeek ? 'monthDay' : 'weekdayShort')}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ day: { flex: 1, minWidth: 0 }, faded: { opacity: 0.35 } });
