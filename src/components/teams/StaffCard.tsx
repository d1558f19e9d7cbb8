import type { Team } from '@topoff/core/schemas/team';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { RowText } from '../RowText';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { sizeOf } from './wording';

const CHANGES = ['handOn', 'remove'] as const;
export type StaffChange = (typeof CHANGES)[number];

interface Props {
  team: Team;
  person: Team['staff'][number];
  viewerId: string;
  onChange(change: StaffChange): void;
}

export function StaffCard({ team, person, viewerId, onChange }: Props) {
  const { t } = useTranslation();
  const { id, displayName: name, approvedCount } = person;
  const role = t(`common.roles.${person.role}`);
  const count = sizeOf(team);
  const approvals = t('teams.staff.approved', { approved: approvedCount, count });
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <RowText
          title={id === viewerId ? t('links.access.you', { name }) : name}
          subtitle={id === team.ownerId ? t('teams.staff.owner', { role }) : role}
        />
      </Row>
      {count > 0 && (
        <Stack gap="xs">
          <Text variant="caption" color="soft">
            {approvals}
          </Text>
          <ProgressBar thin label={name} valueText={approvals} progress={approvedCount / count} />
        </Stack>
      )}
      {viewerId === team.ownerId && id !== viewerId && (
        <Row wrap>
          {CHANGES.map(change => (
            <Button
              key={change}
              small
              grow
              variant={change === 'remove' ? 'danger' : 'secondary'}
              label={t(`teams.staff.${change}.action`)}
              aria-label={t(`teams.staff.${change}.named`, { name })}
              onPress={() => onChange(change)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
