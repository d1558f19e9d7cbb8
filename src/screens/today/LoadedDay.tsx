import type { Day } from '@topoff/core/schemas/day';
import type { Athlete } from '@topoff/core/schemas/profile';
import type { ReactNode } from 'react';
import { Loaded } from '../../components/Loaded';
import { useAthlete, useWallClock, type AthleteClock } from '../../state/useAthlete';
import type { Loadable } from '../../state/useHeld';
import { useDayBefore, useFetchedDay, useHeldDay } from '../../state/useJournal';

export interface AthleteDay {
  athlete: Athlete;
  day: Day;
}

/** With the athlete's date and time, which are read once for all of a day's sections. */
export interface ShownDay extends AthleteDay {
  now: AthleteClock;
  /** Only in today's small hours, when one of its meals may still be due. */
  yesterday?: Day;
}

interface Props {
  athleteId: string;
  date: string;
  children(shown: ShownDay): ReactNode;
}

const CARD_HEIGHTS = [210, 144, 182];
/** By now even the longest late workout has had its recovery meal. */
const LAST_NIGHT_ENDS = 7 * 60;

interface JournalProps extends Props, Omit<ShownDay, keyof AthleteDay> {
  profile: Loadable<Athlete>;
  fetched: Loadable<Day>;
}

// Apart, so that a log reads nothing again but the journal.
function Journal({ athleteId, date, profile, fetched, children, ...rest }: JournalProps) {
  const journal = useHeldDay(athleteId, date, day => day) ?? fetched;
  return (
    <Loaded from={profile} heights={CARD_HEIGHTS}>
      {athlete => (
        <Loaded from={journal} heights={CARD_HEIGHTS}>
          {day => children({ athlete, day, ...rest })}
        </Loaded>
      )}
    </Loaded>
  );
}

export function LoadedDay(props: Props) {
  const { athleteId, date } = props;
  const now = useWallClock(athleteId);
  return (
    <Journal
      {...props}
      profile={useAthlete(athleteId)}
      fetched={useFetchedDay(athleteId, date)}
      now={now}
      yesterday={useDayBefore(athleteId, date, date === now.date && now.minute < LAST_NIGHT_ENDS)}
    />
  );
}
