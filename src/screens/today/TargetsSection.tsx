import { useNavigation } from '@react-navigation/native';
import type { Nutrients } from '@topoff/core/nutrients';
import { intakeOf } from '@topoff/core/progress/intake';
import { plateOf } from '@topoff/core/progress/plate';
import type { Day } from '@topoff/core/schemas/day';
import { isMinor, type Athlete } from '@topoff/core/schemas/profile';
import { memo, useCallback } from 'react';
import { AdjustedNote } from '../../components/adjustments/AdjustedNote';
import { Plate } from '../../components/today/Plate';
import { Rings } from '../../components/today/Rings';
import { TargetsCard } from '../../components/today/TargetsCard';
import type { AthleteDay } from './LoadedDay';

interface Options {
  plate?: boolean;
  readOnly?: boolean;
}

type TargetsProps = Options &
  Nutrients &
  Pick<Day, 'plan' | 'foodLogs'> &
  Pick<Athlete, 'adjustedBy'> & { minor: boolean };

// Takes the totals as plain numbers, so that a glass of water doesn't redraw it.
const Targets = memo(function ({
  plan,
  foodLogs,
  adjustedBy,
  minor,
  plate,
  readOnly,
  ...eaten
}: TargetsProps) {
  const navigation = useNavigation();
  const openProgress = useCallback(
    () => navigation.navigate('Progress', { athleteId: plan.athleteId }),
    [navigation, plan.athleteId],
  );
  return (
    <TargetsCard kind={plan.kind} onOpenProgress={readOnly ? undefined : openProgress}>
      {plate ? (
        <Plate date={plan.date} groups={plateOf(plan.meals, foodLogs)} />
      ) : (
        <Rings targets={plan} eaten={eaten} atLeast={minor} />
      )}
      <AdjustedNote adjustedBy={adjustedBy} date={plan.date} />
    </TargetsCard>
  );
});

export function TargetsSection({ athlete, day, plate, readOnly }: AthleteDay & Options) {
  const { kcal, carbG, proteinG, fatG } = intakeOf(day);
  return (
    <Targets
      {...{ plate, readOnly, kcal, carbG, proteinG, fatG }}
      plan={day.plan}
      foodLogs={day.foodLogs}
      adjustedBy={athlete.adjustedBy}
      minor={isMinor(athlete.birthDate, day.date)}
    />
  );
}
