import type { Day } from '@topoff/core/schemas/day';
import type { Athlete } from '@topoff/core/schemas/profile';
import type { ReactNode } from 'react';
import { Loaded } from '../../components/Loaded';
import { useAthlete, useWallClock, type AthleteClock } from '../../state/useAthlete';
import type { Loadable } from '../../state/useHeld';
import { useDay } from '../../state/useJournal';

export interface AthleteDay {
  athlete: Athlete;
  day: Day;
}

/** With the athlete's date and time, which are read once for all of a day's sections. */
export interface ShownDay extends AthleteDay {
  now: AthleteClock;
}

interface Props {
  athleteId: string;
  date: string;
  children(shown: ShownDay): ReactNode;
}

const CARD_HEIGHTS = [210, 144, 182];

interface JournalProps extends Props {
  profile: Loadable<Athlete>;
  now: AthleteClock;
}

// Apart, so that a log doesn't read the profile and the clock again.
function Journal({ athleteId, date, profile, now, children }: JournalProps) {
  const journal = useDay(athleteId, date);
  return (
    <Loaded from={profile} heights={CARD_HEIGHTS}>
      {athlete => (
        <Loaded from={journal} heights={CARD_HEIGHTS}>
          {day => children({ athlete, day, now })}
        </Loaded>
      )}
    </Loaded>
  );
}

export function LoadedDay(props: Props) {
  const { athleteId } = props;
  return <Journal {...props} profile={useAthlete(athleteId)} now={useWallClock(athleteId)} />;
}
