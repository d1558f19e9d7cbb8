import { datesFromTo, shiftDate, WEEKDAYS } from '@topoff/core/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, formatWeekday } from '../../i18n/formatDates';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { CalendarCell } from './CalendarCell';
import { DAY_MARKS, DayDisc, markOf, type CalendarWorkout } from './DayDisc';
import { monthOf, weeksOf } from './months';

interface Props {
  /** The chosen day, whose month is shown. */
  date: string;
  today: string;
  workouts: readonly CalendarWorkout[];
  onChange(date: string): void;
}

export function MonthCalendar({ date, today, workouts, onChange }: Props) {
  const { t } = useTranslation();
  const month = monthOf(date);
  const thisMonth = monthOf(today);
  const days = new Map(
    datesFromTo(month.from, month.to).map(day => [day, workouts.filter(one => one.date === day)]),
  );
  const marks = new Set([...days.values()].map(markOf));
  const legend = DAY_MARKS.filter(mark => marks.has(mark));

  function turnTo(dayInMonth: string) {
    const { from } = monthOf(dayInMonth);
    onChange(from === thisMonth.from ? today : from);
  }

  function cellOf(day: string) {
    const own = days.get(day);
    if (!own) return <Stack key={day} grow />;
    return (
      <CalendarCell
        key={day}
        date={day}
        today={today}
        chosen={day === date}
        workoutCount={own.length}
        mark={markOf(own)}
        onChoose={onChange}
      />
    );
  }

  return (
    <Stack gap="xs">
      <Row gap="none" wrap>
        <Text variant="month" role="heading" aria-live="polite">
          {formatDate(date, 'monthName')}{' '}
          <Text variant="subheading" color="secondary">
            {date.slice(0, 4)}
          </Text>
        </Text>
        <Row gap="none" style={styles.controls}>
          {month.from !== thisMonth.from && (
            <Button
              small
              variant="quiet"
              label={t('common.today')}
              aria-label={t('schedule.calendar.back')}
              onPress={() => onChange(today)}
            />
          )}
          <IconButton
            icon={ChevronLeft}
            label={t('schedule.calendar.previous')}
            onPress={() => turnTo(shiftDate(month.from, -1))}
          />
          <IconButton
            icon={ChevronRight}
            label={t('schedule.calendar.next')}
            onPress={() => turnTo(shiftDate(month.to, 1))}
          />
        </Row>
      </Row>
      <Stack role="radiogroup" aria-label={formatDate(date, 'month')} style={styles.grid}>
        <Row aria-hidden gap="none">
          {WEEKDAYS.map(weekday => (
            <Text key={weekday} capped grow variant="small" color="secondary" align="center">
              {formatWeekday(weekday, 'short')}
            </Text>
          ))}
        </Row>
        {weeksOf(month).map(week => (
          <Row key={week[0]} gap="none">
            {week.map(cellOf)}
          </Row>
        ))}
      </Stack>
      {legend.length > 1 && (
        <Row aria-hidden gap="lg" justify="center" wrap>
          {legend.map(mark => (
            <Row key={mark} gap="xs">
              <DayDisc mark={mark} size={12} />
              <Text variant="small" color="secondary">
                {t(`schedule.calendar.marks.${mark}`)}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { marginLeft: 'auto' },
  // Reaches into the gutter, so that seven thumb-sized cells fit the narrowest phone.
  grid: { gap: 2, marginHorizontal: -10 },
});
