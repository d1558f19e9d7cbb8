import { overDrinking } from '@topoff/core/progress/overDrinking';
import type { Day } from '@topoff/core/schemas/day';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useWallClock } from '../../state/useAthlete';

export function OverDrinkingBanner({ day }: { day: Day }) {
  const { t } = useTranslation();
  const now = useWallClock(day.plan.athleteId);
  const excess = overDrinking(day, now, now.utcOffsetMin);
  return excess && <Banner tone="warning" message={t(`drinks.overDrinking.${excess}`)} />;
}
