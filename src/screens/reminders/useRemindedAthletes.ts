import { useMemo } from 'react';
import { useUser } from '../../state/useAccount';
import { useHeldAthletes } from '../../state/useAthlete';

/** Those for whom this phone logs: its athlete, or a parent's children without a phone. */
export function useRemindedAthletes() {
  const { id } = useUser();
  const held = useHeldAthletes();
  return useMemo(
    () =>
      held.filter(
        ({ userId, managed, status }) => status === 'active' && (managed || userId === id),
      ),
    [held, id],
  );
}
