import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StackHeader } from '../../components/StackHeader';
import { useTeam } from './useTeam';

interface Props {
  teamId: string;
  title: string;
  action?: ReactNode;
}

export function TeamHeader({ teamId, ...header }: Props) {
  const navigation = useNavigation();
  const name = useTeam(teamId).data?.name;
  return <StackHeader {...header} subtitle={name} onBack={navigation.goBack} />;
}
