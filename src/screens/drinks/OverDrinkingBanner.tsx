import { overDrinking } from '@topoff/core/progress/overDrinking';
import type { Day } from '@topoff/core/schemas/day';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { AthleteClock } from '../../state/useAthlete';

export function OverDrinkingBanner({ day, now }: { day: Day; now: AthleteClock }) {
  const { t } = useTranslation();
  const excess = overDrinking(day, now, now.utcOffsetMin);
  return excess && <Banner tone="warning" message={t(`drinks.overDrinking.${excess}`)} />;
}
