import type { Team } from '@topoff/core/schemas/team';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { StackHeader } from '../../components/StackHeader';
import { sizeText } from '../../components/teams/wording';
import { useSheet } from '../../components/useSheet';
import type { ScreenProps } from '../../navigation/params';
import { useToday } from '../../state/useAthlete';
import { space } from '../../theme/tokens';
import { TeamGate } from '../store/TeamGate';
import { OfflineBanner } from '../sync/OfflineBanner';
import { PullToRefresh } from '../sync/PullToRefresh';
import { CalendarSection } from './CalendarSection';
import { LoadedTeam } from './LoadedTeam';
import { ManageSection } from './ManageSection';
import { MembersSection } from './MembersSection';
import { OverviewSection } from './OverviewSection';
import { PartingSheet } from './PartingSheet';
import { useTeam } from './useTeam';

const SEGMENTS = ['overview', 'schedule', 'members'] as const;

export function TeamScreen({ navigation, route }: ScreenProps<'Team'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { teamId, segment = 'overview', date = today } = route.params;
  const query = useTeam(teamId);
  const parting = useSheet<Team>();
  const isList = segment === 'members';

  const header = (
    <>
      <StackHeader
        title={query.data?.name ?? t('teams.team')}
        subtitle={query.data && sizeText(query.data)}
        onBack={navigation.goBack}
      />
      {query.data && (
        <View style={styles.segments}>
          <Segments
            label={t('teams.segments.label')}
            options={SEGMENTS.map(value => ({ value, label: t(`teams.segments.${value}`) }))}
            value={segment}
            onChange={chosen => navigation.setParams({ segment: chosen })}
          />
        </View>
      )}
    </>
  );
  const addWorkout = () =>
    navigation.navigate('TeamWorkoutForm', {
      teamId,
      date: segment === 'schedule' && date > today ? date : today,
    });
  const footer = query.data?.entitled && !isList && (
    <Button icon={Plus} label={t('schedule.add')} onPress={addWorkout} />
  );

  return (
    <>
      <Screen
        header={header}
        footer={footer}
        scroll={!isList || !query.data}
        refreshControl={<PullToRefresh />}
      >
        <OfflineBanner />
        <LoadedTeam from={query}>
          {team => (
            <>
              {!team.entitled && !isList && <TeamGate feature="readOnly" compact />}
              {segment === 'overview' && (
                <>
                  <OverviewSection team={team} />
                  <ManageSection team={team} onPart={() => parting.open(team)} />
                </>
              )}
              {segment === 'schedule' && (
                <CalendarSection
                  team={team}
                  date={date}
                  onChange={day => navigation.setParams({ date: day })}
                />
              )}
              {isList && <MembersSection team={team} />}
            </>
          )}
        </LoadedTeam>
      </Screen>
      {parting.subject && (
        <PartingSheet {...parting.props} team={parting.subject} onParted={navigation.goBack} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ segments: { paddingBottom: space.sm } });
