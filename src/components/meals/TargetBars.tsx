import type { Nutrients } from '@topoff/core/nutrients';
import { formatNumber, formatNutrient } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';
import { nutrientColors } from '../../theme/tokens';
import { Row } from '../Row';
import { AmountBar } from './AmountBar';
import { MACROS } from './NutrientChips';

const NUTRIENTS = ['kcal', ...MACROS] as const;

interface Props {
  target: Nutrients;
  /** Null while nothing is logged. */
  eaten: Nutrients | null;
}

export function TargetBars({ target, eaten }: Props) {
  return (
    <Row gap="md" align="flex-end" justify="space-between" wrap>
      {NUTRIENTS.map(key => (
        <AmountBar
          key={key}
          label={t(`common.nutrients.${key}`)}
          color={nutrientColors[key]}
          progress={(eaten?.[key] ?? 0) / Math.max(target[key], 1)}
          eaten={eaten && formatNumber(eaten[key])}
          target={formatNutrient(key, target[key])}
        />
      ))}
    </Row>
  );
}
