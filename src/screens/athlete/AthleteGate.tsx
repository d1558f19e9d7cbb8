import { forbidden, type Action } from '@topoff/core/permissions';
import type { Athlete } from '@topoff/core/schemas/profile';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { errorText } from '../../i18n/errorText';
import { useAthlete } from '../../state/useAthlete';
import { usePermissions } from '../../state/usePermissions';
import { AthleteHeader } from './AthleteHeader';

interface Props {
  athleteId: string;
  title: string;
  action: Action;
  children(athlete: Athlete, header: ReactNode): ReactNode;
}

/** Stands in for a screen about an athlete until they have loaded, or says why it can't be used. */
export function AthleteGate({ athleteId, title, action, children }: Props) {
  const athlete = useAthlete(athleteId);
  const denial = usePermissions({ athleteId }).denial(action);
  const header = <AthleteHeader athleteId={athleteId} title={title} />;
  if (athlete.data && !denial) return children(athlete.data, header);
  return (
    <Screen header={header}>
      <Loaded from={athlete}>
        {() => denial && <EmptyState icon={Lock} title={errorText(forbidden(denial))} />}
      </Loaded>
    </Screen>
  );
}
