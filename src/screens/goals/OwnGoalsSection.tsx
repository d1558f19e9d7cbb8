import type { ReactNode } from 'react';
import { GoalList } from '../../components/goals/GoalList';
import { GoalsSummaryCard } from '../../components/goals/GoalsSummaryCard';
import { Loaded } from '../../components/Loaded';
import { useUser } from '../../state/useAccount';
import { useGoals } from '../../state/useJournal';
import { useShowsPlate } from '../../state/useShowsPlate';
import { useGoalView } from './useGoalView';

export function OwnGoalsSection({ empty }: { empty: ReactNode }) {
  const { id } = useUser();
  const view = useGoalView(id);
  const plate = useShowsPlate(id);
  return (
    <Loaded from={useGoals(id)}>
      {goals => (
        <>
          {goals.length === 0 && empty}
          <GoalsSummaryCard goals={goals} />
          <GoalList goals={goals} plate={plate} {...view} />
        </>
      )}
    </Loaded>
  );
}
