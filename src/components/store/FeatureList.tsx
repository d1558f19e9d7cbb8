import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { PointList } from '../links/PointList';

const FEATURES = ['teams', 'messages', 'mealPlans', 'colleagues'] as const;

export function FeatureList() {
  const { t } = useTranslation();
  return (
    <PointList icon={Check} color="mint" points={FEATURES.map(key => t(`store.features.${key}`))} />
  );
}
