import type { Units } from '@topoff/core/units';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { formatVolume } from '../../i18n/formatAmounts';
import { Chip } from '../Chip';

/** Says that a food's milk or juice is counted, so that nobody logs it again as a drink. */
export function WaterChip({ waterMl, units }: { waterMl: number | null; units: Units }) {
  const { t } = useTranslation();
  if (!waterMl) return null;
  return (
    <Chip
      icon={Droplet}
      color="water"
      label={t('meals.addsWater', { amount: formatVolume(waterMl, units) })}
    />
  );
}
