import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StackHeader } from '../../components/StackHeader';
import { useUser } from '../../state/useAccount';
import { useAthlete } from '../../state/useAthlete';

interface Props {
  athleteId: string;
  title: string;
  action?: ReactNode;
}

/** Names the athlete to anyone but themself. */
export function AthleteHeader({ athleteId, ...header }: Props) {
  const navigation = useNavigation();
  const own = useUser().id === athleteId;
  const name = useAthlete(athleteId).data?.displayName;
  return <StackHeader {...header} subtitle={own ? undefined : name} onBack={navigation.goBack} />;
}
