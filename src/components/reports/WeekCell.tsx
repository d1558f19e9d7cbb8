import type { WeekDay, WeekMeasure } from '@topoff/core/schemas/report';
import { StyleSheet, View } from 'react-native';
import { formatNumber, formatPercent } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';
import { colors, nutrientColors, radius, space, tint } from '../../theme/tokens';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  name: string;
  /** In words. */
  date: string;
  day: WeekDay;
  measure: WeekMeasure;
  onPress(): void;
}

const LEVELS: Partial<Record<Reading, string>> = {
  low: tint('warning', 0.25),
  partly: tint('soft', 0.1),
};

type Reading = ReturnType<typeof readingOf>;

function readingOf(day: WeekDay, measure: WeekMeasure) {
  if (day.when === 'future') return 'future';
  if (day[`${measure}Pct`] === null) return 'notLogged';
  if (day.low.includes(measure)) return 'low';
  return measure === 'kcal' && day.hasGap ? 'partly' : day.when;
}

/** A small tank that fills toward the day's target. A gap in the log leaves its outline dashed. */
export function WeekCell({ name, date, day, measure, onPress }: Props) {
  const percent = day[`${measure}Pct`];
  const trains = day.kind !== 'rest';
  const reading = readingOf(day, measure);
  const words = {
    name,
    date,
    reading: t(`reports.week.readings.${reading}`, { percent: formatPercent(percent ?? 0) }),
  };
  const usual = tint(nutrientColors[measure], measure === 'water' ? 0.55 : 0.3);
  return (
    <Tappable
      aria-label={t(trains ? 'reports.week.trainingCell' : 'reports.week.cell', words)}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.tank,
          percent !== null && styles.logged,
          (reading === 'notLogged' || reading === 'partly') && marks.notLogged,
          reading === 'low' && marks.low,
        ]}
      >
        {percent !== null && (
          <>
            <View
              style={[
                styles.level,
                {
                  height: `${Math.min(100, percent)}%`,
                  backgroundColor: LEVELS[reading] ?? usual,
                },
              ]}
            />
            <Text variant="captionStrong" capped>
              {formatNumber(percent)}
            </Text>
          </>
        )}
        {trains && <View style={[marks.training, styles.corner]} />}
      </View>
    </Tappable>
  );
}

/** The key draws these too. */
export const marks = StyleSheet.create({
  notLogged: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.fieldBorder },
  low: { borderWidth: 1, borderColor: colors.warning },
  training: { width: 5, height: 5, borderRadius: radius.round, backgroundColor: colors.mint },
});

const styles = StyleSheet.create({
  cell: { flex: 1, padding: 2 },
  tank: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  logged: { backgroundColor: colors.raised },
  level: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  corner: { position: 'absolute', top: space.xs, right: space.xs },
});
