import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { TeamWeek, WeekMeasure } from '@topoff/core/schemas/report';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDate } from '../../i18n/formatDates';
import { size, space } from '../../theme/tokens';
import { AsleepWhenCovered } from '../AsleepWhenCovered';
import { Divider } from '../Divider';
import { EmptyState } from '../EmptyState';
import { RecyclingList } from '../RecyclingList';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { WeekCell } from './WeekCell';
import { WeekKey } from './WeekKey';

interface Props {
  week: TeamWeek;
  measure: WeekMeasure;
  today: string;
  onOpen(athleteId: string, date: string): void;
}

type Line = TeamWeek['items'][number];

const keyOf = (line: Line) => line.athleteId;

/** Athletes by days. They stay in the order of their names, so that nobody is ranked. */
export function WeekGrid({ week: { dates, items }, measure, today, onOpen }: Props) {
  const { t } = useTranslation();
  // Seven thumb-sized cells fit the narrowest phones only by reaching into the gutter.
  const spare = useWindowDimensions().width - 2 * space.lg - dates.length * size.target;
  const columns = useMemo(
    () => dates.map(date => ({ date, spoken: formatDate(date, 'long') })),
    [dates],
  );
  const renderLine = useCallback(
    ({ item: { athleteId, displayName, days } }: ListRenderItemInfo<Line>) => (
      <View style={styles.line}>
        <Text variant="strong" style={styles.name}>
          {displayName}
        </Text>
        <Row gap="none" align="stretch">
          {columns.map(({ date, spoken }, index) => {
            const day = days[index];
            return (
              day && (
                <WeekCell
                  key={index}
                  name={displayName}
                  date={spoken}
                  day={day}
                  measure={measure}
                  onPress={() => onOpen(athleteId, date)}
                />
              )
            );
          })}
        </Row>
      </View>
    ),
    [columns, measure, onOpen],
  );

  if (items.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title={t('reports.week.empty.title')}
        message={t('reports.week.empty.message')}
      />
    );
  }
  return (
    <Stack gap="none" grow style={{ marginHorizontal: Math.min(0, spare / 2) }}>
      <Row aria-hidden gap="none" style={styles.days}>
        {dates.map(date => (
          <Text
            key={date}
            variant="small"
            color={date === today ? 'mint' : 'secondary'}
            align="center"
            grow
            capped
          >
            {formatDate(date, 'weekdayShort')}
          </Text>
        ))}
      </Row>
      <Divider />
      <AsleepWhenCovered>
        <RecyclingList
          data={items}
          renderItem={renderLine}
          keyExtractor={keyOf}
          contentContainerStyle={styles.content}
        />
      </AsleepWhenCovered>
      <Divider />
      <WeekKey />
    </Stack>
  );
}

const styles = StyleSheet.create({
  days: { paddingBottom: space.sm },
  line: { paddingTop: space.sm },
  name: { padding: 2 },
  content: { paddingBottom: space.md },
});
