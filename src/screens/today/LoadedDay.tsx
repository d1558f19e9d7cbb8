import type { Day } from '@topoff/core/schemas/day';
import type { Athlete } from '@topoff/core/schemas/profile';
import type { ReactNode } from 'react';
import { Loaded } from '../../components/Loaded';
import { useAthlete } from '../../state/useAthlete';
import { useDay } from '../../state/useJournal';

export interface AthleteDay {
  athlete: Athlete;
  day: Day;
}

interface Props {
  athleteId: string;
  date: string;
  children(loaded: AthleteDay): ReactNode;
}

const CARD_HEIGHTS = [210, 144, 182];

export function LoadedDay({ athleteId, date, children }: Props) {
  const profile = useAthlete(athleteId);
  const journal = useDay(athleteId, date);
  return (
    <Loaded from={profile} heights={CARD_HEIGHTS}>
      {athlete => (
        <Loaded from={journal} heights={CARD_HEIGHTS}>
          {day => children({ athlete, day })}
        </Loaded>
      )}
    </Loaded>
  );
}
