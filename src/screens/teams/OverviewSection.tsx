import { useNavigation } from '@react-navigation/native';
import { isAhead } from '@topoff/core/links/teamCopies';
import type { TeamDetail } from '@topoff/core/schemas/team';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LeadCard } from '../../components/LeadCard';
import { ActionTile } from '../../components/roster/ActionTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { WaitingBanners } from '../../components/teams/WaitingBanners';
import { sizeOf } from '../../components/teams/wording';
import { WorkoutCard } from '../../components/teams/WorkoutCard';
import { formatDay } from '../../i18n/formatDates';
import { useWallClock } from '../../state/useAthlete';
import { usePermissions } from '../../state/usePermissions';
import { TeamCodeSection } from './TeamCodeSection';

interface Props {
  team: TeamDetail;
}

function NextWorkout({ team }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useWallClock();
  const next = team.workouts.find(workout => isAhead(workout, now));
  if (!next) {
    return (
      <LeadCard
        eyebrow={t('teams.overview.season.eyebrow')}
        title={t('teams.overview.season.title')}
        message={t('teams.overview.season.message')}
      />
    );
  }
  return (
    <WorkoutCard
      workout={next}
      eyebrow={t('teams.overview.next', { day: formatDay(next.date, now.date) })}
    >
      <Button
        pill
        small
        variant="secondary"
        label={t('teams.overview.details')}
        onPress={() => navigation.navigate('TeamWorkout', { teamId: team.id, workoutId: next.id })}
      />
    </WorkoutCard>
  );
}

export function OverviewSection({ team }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const assigns = usePermissions().can('readTemplates');
  const ofTeam = { teamId: team.id };
  return (
    <>
      {sizeOf(team) === 0 ? <TeamCodeSection team={team} /> : <NextWorkout team={team} />}
      {team.members.length === 0 ? (
        <WaitingBanners team={team} />
      ) : (
        <>
          <Row align="stretch">
            <ActionTile
              icon={MessageCircle}
              label={t('teams.overview.message')}
              onPress={() => navigate('Compose', ofTeam)}
            />
            <ActionTile
              icon={Target}
              label={t('teams.overview.goal')}
              onPress={() => navigate('SetGoal', ofTeam)}
            />
            {assigns && (
              <ActionTile
                icon={Utensils}
                label={t('teams.overview.meals')}
                onPress={() => navigate('AssignTemplates', ofTeam)}
              />
            )}
          </Row>
          <RowGroup>
            <SettingsRow
              icon={CalendarRange}
              color="water"
              title={t('reports.week.title')}
              subtitle={t('reports.week.hint')}
              onPress={() => navigate('TeamWeek', ofTeam)}
            />
            <SettingsRow
              icon={FileSpreadsheet}
              color="carbs"
              title={t('reports.export.title')}
              subtitle={t('reports.export.hint')}
              onPress={() => navigate('Export', ofTeam)}
            />
          </RowGroup>
        </>
      )}
    </>
  );
}
