import type { TeamGoalReport } from '@topoff/core/schemas/teamGoal';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { PersonRow } from '../links/PersonRow';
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
        <PersonRow key={athleteId} name={displayName} subtitle={message} />
      ))}
    </Sheet>
  );
}
