import { useNavigation } from '@react-navigation/native';
import { keptDrinkPlan } from '@topoff/core/plan/drinkPlan';
import { intakeOf } from '@topoff/core/progress/intake';
import { overDrinking, type OverDrinking } from '@topoff/core/progress/overDrinking';
import { waterPace } from '@topoff/core/progress/waterPace';
import type { Day } from '@topoff/core/schemas/day';
import { GLASS_ML } from '@topoff/core/units';
import { memo, useMemo } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { WaterSummary } from '../../components/drinks/WaterSummary';
import { formatVolume } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';
import { useUnits } from '../../state/usePreferences';
import type { ShownDay } from '../today/LoadedDay';
import { OverDrinkingBanner } from './OverDrinkingBanner';
import { QuickAddRow } from './QuickAddRow';

type Props = ShownDay & { readOnly?: boolean };

interface WaterProps extends Omit<Props, 'day'>, Pick<Day, 'plan' | 'workouts'> {
  drunkMl: number;
  excess: OverDrinking | null;
}

// Takes no logs, so that a meal with no drink in it doesn't redraw it.
const Water = memo(function ({
  athlete,
  now,
  readOnly,
  plan,
  workouts,
  drunkMl,
  excess,
}: WaterProps) {
  const navigation = useNavigation();
  const units = useUnits();
  const { date } = plan;
  const stops = keptDrinkPlan(plan, workouts);
  const over = date < now.date;
  // Nobody is behind while they aren't allowed to log.
  const paced = date === now.date && athlete.status === 'active';
  const logs = !readOnly && date <= now.date;
  const drinkButton = useMemo(() => {
    const open = () => navigation.navigate('LogDrink', { athleteId: athlete.userId, date });
    return <Button small variant="secondary" label={t('drinks.open')} onPress={open} />;
  }, [navigation, athlete.userId, date]);

  function detail() {
    // Only whole glasses are counted, so 8 fl oz would seem not to have been logged.
    if (drunkMl % GLASS_ML > 0) return t('drinks.inAll', { volume: formatVolume(drunkMl, units) });
    return over && drunkMl === 0 ? t('drinks.none.title') : undefined;
  }

  return (
    <Card testID="water-card">
      <WaterSummary
        targets={plan}
        drunkMl={drunkMl}
        pace={paced ? waterPace(stops, drunkMl, now.minute).pace : undefined}
        over={over}
        detail={detail()}
        action={logs && drinkButton}
      />
      {logs && <QuickAddRow athlete={athlete} date={date} />}
      <OverDrinkingBanner excess={excess} />
    </Card>
  );
});

export function WaterSection({ day, ...rest }: Props) {
  const { now } = rest;
  return (
    <Water
      {...rest}
      plan={day.plan}
      workouts={day.workouts}
      drunkMl={intakeOf(day).waterMl ?? 0}
      excess={overDrinking(day, now, now.utcOffsetMin)}
    />
  );
}
