import type { Measure, Trend } from '@topoff/core/progress/trend';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, nutrientColors, radius, space } from '../../theme/tokens';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { RowText } from '../RowText';
import { Tappable } from '../Tappable';
import { useHaptics } from '../UiAdaptersProvider';
import { readingText, spokenReading, type Voice } from './wording';

interface Props {
  trends: readonly Trend[];
  voice: Voice;
  charted: Measure;
  onChart(measure: Measure): void;
}

/** Every measure's average at a glance. Tapping one charts it. */
export function AverageRows({ trends, voice, charted, onChart }: Props) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  return (
    <Card gap="none" role="radiogroup" aria-label={t('charts.measure')} style={styles.card}>
      {trends.map(({ measure, average }) => {
        const label = t(`common.nutrients.${measure}`);
        const text = readingText(measure, average, voice);
        return (
          <Tappable
            key={measure}
            role="radio"
            aria-checked={measure === charted}
            aria-label={spokenReading(label, text)}
            onPress={() => {
              haptics.step();
              onChart(measure);
            }}
            style={[styles.row, measure === charted && styles.charted]}
          >
            <RowText title={label} value={text.amount}>
              <ProgressBar
                thin
                label={t('charts.heading', { measure: label, when: t('charts.average') })}
                progress={average?.amount ? average.amount / average.target : 0}
                color={nutrientColors[measure]}
              />
            </RowText>
          </Tappable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs },
  row: {
    flexDirection: 'row',
    padding: space.md,
    paddingTop: space.sm,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.card,
  },
  charted: { borderColor: colors.fieldBorder, backgroundColor: colors.raised },
});
