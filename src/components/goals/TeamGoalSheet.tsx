import type { TeamGoalReport } from '@topoff/core/schemas/teamGoal';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

interface Props {
  report: TeamGoalReport;
  visible: boolean;
  onClose(): void;
  onClosed(): void;
}

/** Names those whom a team's goal was not set for, and why. */
export function TeamGoalSheet({ report: { setCount, refused }, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      title={t('goals.team.set', { count: setCount })}
      subtitle={t('goals.team.refused', { count: refused.length })}
      footer={
        <Button
          label={t(setCount > 0 ? 'common.done' : 'goals.team.change')}
          onPress={sheet.onClose}
        />
      }
    >
      {refused.map(({ athleteId, displayName, message }) => (
        <ListRow
          key={athleteId}
          title={displayName}
          subtitle={message}
          leading={<Avatar name={displayName} />}
        />
      ))}
    </Sheet>
  );
}
