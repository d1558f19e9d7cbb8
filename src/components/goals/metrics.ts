import type { GoalMetric, GoalProgress } from '@topoff/core/schemas/goal';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Droplet from 'lucide-react-native/icons/droplet';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';
import { formatGlasses, formatGrams, formatKcal } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';
import type { ColorName } from '../../theme/tokens';
import type { IconShape } from '../icons/Icon';

interface MetricLook {
  icon: IconShape;
  color: ColorName;
  format(amount: number): string;
  /** Hidden in plate view, and a minimum for a minor. */
  isNutrient?: boolean;
}

export const METRICS: Record<GoalMetric, MetricLook> = {
  water_glasses: { icon: Droplet, color: 'water', format: formatGlasses },
  protein_g: { icon: BicepsFlexed, color: 'protein', format: formatGrams, isNutrient: true },
  kcal: { icon: Zap, color: 'energy', format: formatKcal, isNutrient: true },
  logged_meals: { icon: Utensils, color: 'carbs', format: count => t('goals.meals', { count }) },
};

export const isReached = ({ current }: GoalProgress) => current.value >= current.target;

export const goalName = ({ metric, target, period }: GoalProgress) =>
  `${t(`goals.metrics.${metric}`)}, ${t(`goals.${period}.per`, { amount: METRICS[metric].format(target) })}`;
