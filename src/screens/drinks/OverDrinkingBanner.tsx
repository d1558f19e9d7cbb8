import type { OverDrinking } from '@topoff/core/progress/overDrinking';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

export function OverDrinkingBanner({ excess }: { excess: OverDrinking | null }) {
  const { t } = useTranslation();
  return excess && <Banner tone="warning" message={t(`drinks.overDrinking.${excess}`)} />;
}
