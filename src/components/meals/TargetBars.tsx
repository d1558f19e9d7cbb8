import { NUTRIENTS, type Nutrients } from '@topoff/core/nutrients';
import { useTranslation } from 'react-i18next';
import { formatNumber, formatNutrient } from '../../i18n/formatAmounts';
import { nutrientColors } from '../../theme/tokens';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  target: Nutrients;
  /** Null while nothing is logged, which leaves the targets alone. */
  eaten: Nutrients | null;
}

function Bar({ nutrient, target, eaten }: Props & { nutrient: keyof Nutrients }) {
  const { t } = useTranslation();
  const label = t(`common.nutrients.${nutrient}`);
  const aim = formatNutrient(nutrient, target[nutrient]);
  const amount = eaten ? formatNumber(eaten[nutrient]) : aim;
  const outOf = eaten && t('today.targets.of', { target: aim });
  return (
    <Stack gap="xs" justify="space-between" grow>
      <Stack gap="none">
        <Text variant="small" color="soft" capped>
          {label}
        </Text>
        <Text variant={eaten ? 'subheading' : 'captionStrong'} capped>
          {amount}
        </Text>
        {outOf && (
          <Text variant="small" color="soft" capped>
            {outOf}
          </Text>
        )}
      </Stack>
      <ProgressBar
        thin
        label={label}
        valueText={outOf ? `${amount} ${outOf}` : amount}
        progress={(eaten?.[nutrient] ?? 0) / Math.max(target[nutrient], 1)}
        color={nutrientColors[nutrient]}
      />
    </Stack>
  );
}

export function TargetBars(props: Props) {
  return (
    <Row align="stretch">
      {NUTRIENTS.map(nutrient => (
        <Bar key={nutrient} nutrient={nutrient} {...props} />
      ))}
    </Row>
  );
}
