import { useNavigation } from '@react-navigation/native';
import type { TeamDetail } from '@topoff/core/schemas/team';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { hasCode } from '../../services/api/failures';
import type { useTeam } from './useTeam';

interface Props {
  from: ReturnType<typeof useTeam>;
  children(team: TeamDetail): ReactNode;
}

export function LoadedTeam({ from, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!hasCode(from.error, 'not_found')) return <Loaded from={from}>{children}</Loaded>;
  return (
    <EmptyState
      icon={ShieldOff}
      color="soft"
      title={t('teams.gone.title')}
      message={t('teams.gone.message')}
      action={{
        label: t('teams.gone.back'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Teams' }, { pop: true }),
      }}
    />
  );
}
