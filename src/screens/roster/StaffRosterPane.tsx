import { useNavigation } from '@react-navigation/native';
import { denialOf } from '@topoff/core/permissions';
import type { ComponentProps } from 'react';
import { StaffRoster } from '../../components/roster/StaffRoster';
import { useUser } from '../../state/useAccount';
import { useNow } from '../../state/useAthlete';
import { PullToRefresh } from '../sync/PullToRefresh';
import { SyncNotices } from '../sync/SyncNotices';

type Props = Pick<ComponentProps<typeof StaffRoster>, 'roster' | 'openId' | 'onOpen' | 'add'>;

export function StaffRosterPane(props: Props) {
  const navigation = useNavigation();
  const hasTemplates = denialOf(useUser(), 'readTemplates') === null;
  const now = useNow();
  const assign = (athleteIds: string[]) => navigation.navigate('AssignTemplates', { athleteIds });
  return (
    <StaffRoster
      {...props}
      now={now}
      notices={<SyncNotices />}
      renderRefreshControl={onRefreshed => <PullToRefresh onRefreshed={onRefreshed} />}
      onMessage={(athleteIds, topic) => navigation.navigate('Compose', { athleteIds, topic })}
      onAssign={hasTemplates ? assign : undefined}
    />
  );
}
