import type { TeamSchedulePreview } from '@topoff/core/schemas/team';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { ConfirmSheet } from '../ConfirmSheet';
import { PersonRow } from '../links/PersonRow';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { clashesByMember, datesText } from './wording';

interface Props {
  preview: TeamSchedulePreview;
  visible: boolean;
  onConfirm(): unknown;
  onClose(): void;
  onClosed(): void;
}

export function ClashSheet({ preview: { clashes, teamClashDates }, ...sheet }: Props) {
  const { t } = useTranslation();
  const count = teamClashDates.length;
  const members = clashesByMember(clashes.filter(({ date }) => !teamClashDates.includes(date)));
  return (
    <ConfirmSheet
      {...sheet}
      title={t('teams.clashes.title')}
      confirmLabel={count > 0 ? t('schedule.form.skipAndSave', { count }) : t('teams.clashes.save')}
      cancelLabel={t('teams.clashes.back')}
    >
      {count > 0 && (
        <Banner
          tone="warning"
          title={t('teams.clashes.team', { count })}
          message={t('teams.clashes.skipped', { dates: datesText(teamClashDates) })}
        />
      )}
      {members.length > 0 && (
        <Stack gap="sm">
          <Stack gap="none">
            <Text variant="strong" role="heading">
              {t('teams.clashes.members', { count: members.length })}
            </Text>
            <Text variant="caption" color="soft">
              {t('teams.clashes.note')}
            </Text>
          </Stack>
          {members.map(({ athleteId, name, lines }) => (
            <PersonRow key={athleteId} name={name} subtitle={lines.join('\n')} />
          ))}
        </Stack>
      )}
    </ConfirmSheet>
  );
}
