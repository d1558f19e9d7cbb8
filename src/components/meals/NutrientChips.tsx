import { MACROS, type Nutrients } from '@topoff/core/nutrients';
import { useTranslation } from 'react-i18next';
import { formatGrams, formatKcal } from '../../i18n/formatAmounts';
import { nutrientColors } from '../../theme/tokens';
import { Chip } from '../Chip';
import { Row } from '../Row';

export function NutrientChips({ nutrients }: { nutrients: Nutrients }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap>
      <Chip label={formatKcal(nutrients.kcal)} />
      {MACROS.map(macro => (
        <Chip
          key={macro}
          color={nutrientColors[macro]}
          label={t(`meals.nutrient.${macro}`, { amount: formatGrams(nutrients[macro]) })}
        />
      ))}
    </Row>
  );
}
