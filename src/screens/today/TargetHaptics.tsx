import { intakeOf, progressOf } from '@topoff/core/progress/intake';
import type { Day } from '@topoff/core/schemas/day';
import { useEffect, useRef } from 'react';
import { useHaptics } from '../../components/UiAdaptersProvider';

/** Buzzes when the day's energy or water is reached, on whichever screen it was logged. */
export function TargetHaptics({ day }: { day: Day }) {
  const haptics = useHaptics();
  const intake = intakeOf(day);
  const met =
    Number(intake.kcal >= day.plan.kcal) +
    Number(progressOf(day.plan, intake).glassesRemaining === 0);
  const metBefore = useRef(met);
  useEffect(() => {
    if (met > metBefore.current) haptics.targetMet();
    metBefore.current = met;
  }, [met, haptics]);
  return null;
}
