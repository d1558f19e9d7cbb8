import type { Restrictions } from '@topoff/core/food/restrictions';
import Leaf from 'lucide-react-native/icons/leaf';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';
import { Row } from '../Row';

/** An athlete's allergies and diets. */
export function RestrictionChips({ eater: { allergens, diets } }: { eater: Restrictions }) {
  const { t } = useTranslation();
  if (allergens.length + diets.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {allergens.map(allergen => (
        <Chip
          key={allergen}
          label={t('meals.allergy', { allergen: t(`common.allergens.${allergen}`).toLowerCase() })}
          icon={TriangleAlert}
          color="danger"
        />
      ))}
      {diets.map(diet => (
        <Chip key={diet} label={t(`common.diets.${diet}`)} icon={Leaf} color="mint" />
      ))}
    </Row>
  );
}
