import { toMinute } from '@topoff/core/dates';
import { hasRestrictions } from '@topoff/core/food/restrictions';
import { overDrinking } from '@topoff/core/progress/overDrinking';
import { isMinor } from '@topoff/core/schemas/profile';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/icons/Icon';
import { Loaded } from '../../components/Loaded';
import { LockBanner } from '../../components/meals/LockBanner';
import { MealTargetsCard } from '../../components/meals/MealTargetsCard';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { placementText } from '../../components/today/placementText';
import { formatDuration } from '../../i18n/formatDates';
import { useWallClock } from '../../state/useAthlete';
import { useCatalog } from '../../state/useCatalog';
import { usePermissions } from '../../state/usePermissions';
import { OverDrinkingBanner } from '../drinks/OverDrinkingBanner';
import { SyncNotices } from '../sync/SyncNotices';
import { AgainSection } from './AgainSection';
import { LoggedSection } from './LoggedSection';
import { MenuSection } from './MenuSection';
import type { OpenMeal } from './openMeal';
import type { MealLogger } from './useMealLogger';

interface Props {
  open: OpenMeal;
  logger: MealLogger;
  onSearch(): void;
  /** The other ways to add. */
  children: ReactNode;
}

export function OverviewSection({ open, logger, onSearch, children }: Props) {
  const { t } = useTranslation();
  const { athlete, day, today, meal, logs, plate, canLog } = open;
  const mayLog = usePermissions({ athleteId: athlete.userId }).can('log');
  const now = useWallClock(athlete.userId);
  const catalog = useCatalog();
  // Settled on arrival, so that the cards don't trade places under a thumb that is logging.
  const [started] = useState(logs.length > 0);
  const future = day.date > today;
  const minor = isMinor(athlete.birthDate, day.date);
  const awake = meal.minute - toMinute(day.plan.wakeTime);
  const usualTime =
    awake > 0 ? t('meals.afterWaking', { gap: formatDuration(awake) }) : t('meals.onWaking');

  const menu = (
    <Loaded from={catalog} heights={[220]} errorTitle={t('today.next.noCatalog')}>
      {() => <MenuSection open={open} logger={logger} lead={!started} />}
    </Loaded>
  );
  const targets = <MealTargetsCard dealt={open} lead={started} minor={minor} plate={plate} />;
  const logged = !future && <LoggedSection open={open} />;

  return (
    <>
      <SyncNotices />
      {athlete.status === 'pending_guardian' && <LockBanner />}
      {canLog && <OverDrinkingBanner excess={overDrinking(day, now, now.utcOffsetMin)} />}
      {future && mayLog && <Banner message={t('meals.future')} />}
      <Row>
        <Icon icon={Clock} color="secondary" size={15} />
        <Text variant="caption" color="soft">
          {placementText(meal, day.workouts) ?? usualTime}
        </Text>
      </Row>
      {started ? targets : menu}
      {started && logged}
      {canLog && catalog.data && (
        <AgainSection open={open} catalog={catalog.data} logger={logger} onSeeAll={onSearch} />
      )}
      {!started && targets}
      {children}
      {started ? menu : logged}
      {hasRestrictions(athlete) && (
        <Text variant="caption" color="secondary">
          {t('meals.checkPacket')}
        </Text>
      )}
    </>
  );
}
