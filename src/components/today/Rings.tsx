import { NUTRIENTS, type Nutrients } from '@topoff/core/nutrients';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber, formatNutrient } from '../../i18n/formatAmounts';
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

interface CaptionProps {
  name: string;
  target: string;
  atLeast: boolean;
}

const Caption = memo(function ({ name, target, atLeast }: CaptionProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="none" align="center" aria-hidden>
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
  );
});

export function Rings({ targets, eaten, atLeast }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="none" align="flex-start" style={styles.rings}>
      {NUTRIENTS.map(key => {
        const name = t(`common.nutrients.${key}`);
        const amounts = {
          eaten: formatNumber(eaten[key]),
          target: formatNutrient(key, targets[key]),
        };
        return (
          <Stack key={key} gap="xs" align="center" grow>
            <Ring
              progress={eaten[key] / targets[key]}
              color={nutrientColors[key]}
              label={name}
              valueText={t(`today.targets.${atLeast ? 'spokenAtLeast' : 'spoken'}`, amounts)}
              figure={amounts.eaten}
            />
            <Caption name={name} target={amounts.target} atLeast={atLeast} />
          </Stack>
        );
      })}
    </Row>
  );
}

// Borrows some of the card's padding, or the rings would touch on a small phone.
const styles = StyleSheet.create({ rings: { marginHorizontal: -space.sm } });
