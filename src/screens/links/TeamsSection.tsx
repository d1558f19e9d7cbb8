import { leaveTeam } from '@topoff/core/api/links';
import type { Access } from '@topoff/core/schemas/link';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PointList } from '../../components/links/PointList';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { useApiMutation } from '../../state/useApi';

type Team = Access['teams'][number];

export function TeamsSection({ athleteId, teams }: { athleteId: string; teams: readonly Team[] }) {
  const { t } = useTranslation();
  const toast = useToast();
  const leaving = useApiMutation(leaveTeam);
  const { subject: chosen, ...question } = useSheet<Team>();

  async function leave(team: Team) {
    await leaving.run({ params: { id: athleteId, teamId: team.id } });
    toast.show(t('links.teams.left', { team: team.name }));
  }

  return (
    <>
      {teams.length > 0 && (
        <Stack gap="sm">
          <SectionLabel>{t('links.teams.label')}</SectionLabel>
          {teams.map(team => (
            <ListRow
              key={team.id}
              icon={Shield}
              color="water"
              title={team.name}
              subtitle={t('links.teams.owner', { name: team.ownerName })}
              trailing={
                <Button
                  small
                  variant="quiet"
                  label={t('links.teams.leave')}
                  aria-label={t('links.teams.leaveNamed', { team: team.name })}
                  onPress={() => question.open(team)}
                />
              }
            />
          ))}
        </Stack>
      )}
      {chosen && (
        <ConfirmSheet
          {...question.props}
          danger
          title={t('links.teams.title', { team: chosen.name })}
          confirmLabel={t('links.teams.confirm')}
          cancelLabel={t('links.teams.stay')}
          onConfirm={() => leave(chosen)}
        >
          <PointList
            icon={ArrowRight}
            points={[t('links.teams.workouts'), t('links.teams.staff'), t('links.teams.rejoin')]}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
