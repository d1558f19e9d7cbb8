import { itemsById } from '@topoff/core/food/catalogItems';
import type { Catalog } from '@topoff/core/schemas/catalog';
import type { Template } from '@topoff/core/schemas/mealPlan';
import { MAIN_SLOTS } from '@topoff/core/schemas/profile';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sofa from 'lucide-react-native/icons/sofa';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { SwipeRow } from '../SwipeRow';

interface Props {
  template: Template;
  catalog: Catalog | undefined;
  onPress(): void;
  onDelete(): void;
}

const LOOKS = {
  rest: { icon: Sofa, color: 'soft' },
  training: { icon: Dumbbell, color: 'mint' },
  game: { icon: Trophy, color: 'carbs' },
} as const;

const mainDishes = (catalog: Catalog, { meals }: Template) =>
  MAIN_SLOTS.flatMap(slot => meals.find(meal => meal.slot === slot) ?? [])
    .flatMap(({ mealId }) => itemsById(catalog).get(mealId)?.name ?? [])
    .join(' · ');

export function TemplateRow({ template, catalog, ...actions }: Props) {
  const { t } = useTranslation();
  const hasGone = catalog && template.meals.some(({ mealId }) => !itemsById(catalog).has(mealId));
  return (
    <SwipeRow
      {...LOOKS[template.kind]}
      {...actions}
      title={template.name}
      subtitle={catalog && mainDishes(catalog, template)}
      deleteLabel={t('mealPlans.templates.delete', { name: template.name })}
    >
      {hasGone && (
        <Row>
          <Chip color="warning" label={t('mealPlans.templates.hasGone')} />
        </Row>
      )}
    </SwipeRow>
  );
}
