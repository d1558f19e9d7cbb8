import { deleteTeam, removeColleague } from '@topoff/core/api/teams';
import type { Team } from '@topoff/core/schemas/team';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../components/useToast';
import { useUser } from '../../state/useAccount';
import { useApiMutation } from '../../state/useApi';

interface Props {
  team: Team;
  visible: boolean;
  onClose(): void;
  onParted(): void;
}

/** The owner deletes the team, and a colleague leaves it. Mount it where it outlives the team. */
export function PartingSheet({ team: { id, name, ownerId }, onParted, ...sheet }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const userId = useUser().id;
  const deletion = useApiMutation(deleteTeam);
  const leaving = useApiMutation(removeColleague);
  const [parted, setParted] = useState(false);
  const way = ownerId === userId ? 'delete' : 'leave';

  async function part() {
    await (way === 'delete'
      ? deletion.run({ params: { id } })
      : leaving.run({ params: { id, userId } }));
    setParted(true);
    toast.show(t(`teams.${way}.done`, { team: name }));
  }

  return (
    <ConfirmSheet
      {...sheet}
      danger
      title={t(`teams.${way}.title`, { team: name })}
      message={t(`teams.${way}.message`)}
      confirmLabel={t(`teams.${way}.action`)}
      onConfirm={part}
      onClosed={() => parted && onParted()}
    />
  );
}
