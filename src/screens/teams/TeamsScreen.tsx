import { createTeam, listTeams } from '@topoff/core/api/teams';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LeadCard } from '../../components/LeadCard';
import { Loaded } from '../../components/Loaded';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { TabHeader } from '../../components/TabHeader';
import { TeamCard } from '../../components/teams/TeamCard';
import { TeamNameSheet } from '../../components/teams/TeamNameSheet';
import { useSheet } from '../../components/useSheet';
import type { TabProps } from '../../navigation/params';
import { newId } from '../../services/newId';
import { useUser } from '../../state/useAccount';
import { useApiMutation, useApiQuery } from '../../state/useApi';
import { useToday } from '../../state/useAthlete';
import { usePermissions } from '../../state/usePermissions';
import { EnterCodeSheet } from '../links/EnterCodeSheet';
import { TeamGate } from '../store/TeamGate';
import { OfflineBanner } from '../sync/OfflineBanner';
import { PullToRefresh } from '../sync/PullToRefresh';

export function TeamsScreen({ navigation }: TabProps<'Teams'>) {
  const { t } = useTranslation();
  const user = useUser();
  const today = useToday();
  const teams = useApiQuery(listTeams);
  const creation = useApiMutation(createTeam);
  const mayCreate = usePermissions({ teamIds: [] }).can('runTeams');
  const { subject: newTeamId, ...naming } = useSheet<string>();
  const [createdId, setCreatedId] = useState<string>();
  const codeEntry = useSheet();

  const open = (teamId: string) => navigation.navigate('Team', { teamId });
  const create = { label: t('teams.create'), onPress: () => naming.open(newId()) };
  const header = (
    <TabHeader
      eyebrow={t('teams.eyebrow')}
      title={t('teams.title')}
      add={mayCreate && teams.data?.items.length ? create : undefined}
    />
  );

  return (
    <Screen header={header} refreshControl={<PullToRefresh />}>
      <OfflineBanner />
      <Loaded from={teams} heights={[120, 120]}>
        {({ items }) => (
          <>
            {items.map(team => (
              <TeamCard
                key={team.id}
                team={team}
                owned={team.ownerId === user.id}
                today={today}
                onPress={() => open(team.id)}
              />
            ))}
            {!mayCreate && items.length === 0 && <TeamGate feature="teams" />}
            {mayCreate && items.length === 0 && (
              <LeadCard
                eyebrow={t('teams.none.eyebrow')}
                title={t('teams.none.title')}
                message={t('teams.none.message')}
              >
                <Button pill icon={Plus} {...create} />
              </LeadCard>
            )}
            <RowGroup>
              {!mayCreate && items.length > 0 && (
                <SettingsRow
                  icon={Lock}
                  color="soft"
                  title={t('teams.create')}
                  subtitle={t('store.gate.unlock')}
                  onPress={() => navigation.navigate('Store', { fromGate: true })}
                />
              )}
              <SettingsRow
                icon={KeyRound}
                color="soft"
                title={t('teams.join.title')}
                subtitle={t('teams.join.hint')}
                onPress={codeEntry.open}
              />
            </RowGroup>
          </>
        )}
      </Loaded>
      {newTeamId && (
        <TeamNameSheet
          key={naming.key}
          {...naming.props}
          onSave={async name =>
            setCreatedId((await creation.run({ body: { id: newTeamId, name } })).id)
          }
          onClosed={() => createdId === newTeamId && open(newTeamId)}
        />
      )}
      <EnterCodeSheet {...codeEntry.props} />
    </Screen>
  );
}
