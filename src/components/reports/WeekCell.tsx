import type { WeekDay } from '@topoff/core/schemas/report';
import { StyleSheet, View } from 'react-native';
import { formatNumber, formatPercent } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';
import { colors, nutrientColors, radius, space, tint } from '../../theme/tokens';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export type WeekMeasure = 'kcal' | 'water';

interface Props {
  name: string;
  /** In words. */
  date: string;
  day: WeekDay;
  measure: WeekMeasure;
  onPress(): void;
}

function readingOf({ when }: WeekDay, percent: number | null) {
  if (when === 'future') return t('reports.week.readings.future');
  if (percent === null) return t('reports.week.readings.notLogged');
  return t(`reports.week.readings.${when}`, { percent: formatPercent(percent) });
}

/** A small tank that fills toward the day's target. A day with no log is an empty outline. */
export function WeekCell({ name, date, day, measure, onPress }: Props) {
  const percent = day[`${measure}Pct`];
  const trains = day.kind !== 'rest';
  const words = { name, date, reading: readingOf(day, percent) };
  return (
    <Tappable
      aria-label={t(trains ? 'reports.week.trainingCell' : 'reports.week.cell', words)}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.tank,
          percent === null ? day.when !== 'future' && marks.notLogged : styles.logged,
        ]}
      >
        {percent !== null && (
          <>
            <View
              style={[
                styles.level,
                {
                  height: `${Math.min(100, percent)}%`,
                  backgroundColor: tint(nutrientColors[measure], measure === 'water' ? 0.55 : 0.3),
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
