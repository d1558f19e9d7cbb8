import { NUTRIENTS, type Nutrients } from '@topoff/core/nutrients';
import { oncePer } from '@topoff/core/oncePer';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber, formatNutrient } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';
import { nutrientColors, space } from '../../theme/tokens';
import { Ring } from '../Ring';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  targets: Nutrients;
  eaten: Nutrients;
  /** Under 18 a target is a floor. */
  atLeast: boolean;
}

const wordsFor = oncePer((targets: Nutrients) =>
  NUTRIENTS.map(key => ({
    key,
    name: t(`common.nutrients.${key}`),
    target: formatNutrient(key, targets[key]),
  })),
);

// A row of their own, which a log leaves alone.
const Captions = memo(function ({ targets, atLeast }: Omit<Props, 'eaten'>) {
  return (
    <Row gap="none" align="flex-start" aria-hidden>
      {wordsFor(targets).map(({ key, name, target }) => (
        <Stack key={key} gap="none" align="center" grow>
          <Text variant="captionStrong" capped>
            {name}
          </Text>
          {atLeast && (
            <Text variant="small" color="secondary" capped>
              {t('today.targets.atLeast')}
            </Text>
          )}
          <Text variant="small" color="secondary" align="center" capped>
            {atLeast ? target : t('today.targets.of', { target })}
          </Text>
        </Stack>
      ))}
    </Row>
  );
});

export function Rings({ targets, eaten, atLeast }: Props) {
  const spoken = atLeast ? 'today.targets.spokenAtLeast' : 'today.targets.spoken';
  return (
    <Stack gap="xs" style={styles.whole}>
      <Row gap="none" style={styles.rings}>
        {wordsFor(targets).map(({ key, name, target }) => {
          const figure = formatNumber(eaten[key]);
          return (
            <Ring
              key={key}
              progress={eaten[key] / targets[key]}
              color={nutrientColors[key]}
              label={name}
              valueText={t(spoken, { eaten: figure, target })}
              figure={figure}
            />
          );
        })}
      </Row>
      <Captions targets={targets} atLeast={atLeast} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Borrows some of the card's padding, or the rings would touch on a small phone.
  whole: { marginHorizontal: -space.sm },
  rings: { justifyContent: 'space-around' },
});
