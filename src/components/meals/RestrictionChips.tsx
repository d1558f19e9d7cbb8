import { hasRestrictions, type Restrictions } from '@topoff/core/food/restrictions';
import Leaf from 'lucide-react-native/icons/leaf';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { formatContents } from '../../i18n/formatLists';
import { Chip } from '../Chip';
import { Row } from '../Row';

/** An athlete's allergies and diets. */
export function RestrictionChips({ eater: { allergens, diets } }: { eater: Restrictions }) {
  const { t } = useTranslation();
  if (!hasRestrictions({ allergens, diets })) return null;
  return (
    <Row gap="xs" wrap>
      {allergens.map(allergen => (
        <Chip
          key={allergen}
          label={t('meals.allergy', { allergen: formatContents([allergen]) })}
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
