import type { Attendance } from '@topoff/core/schemas/team';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ListRow } from '../ListRow';

interface Props {
  member: Attendance['members'][number];
  onExcuse?(excused: boolean): unknown;
}

const COLORS = { going: 'mint', excused: 'secondary', left_out: 'warning' } as const;

export function AttendeeRow({ member: { id, displayName: name, status }, onExcuse }: Props) {
  const { t } = useTranslation();
  const going = status === 'going';
  const action = going ? 'excuse' : 'include';
  return (
    <ListRow
      color={COLORS[status]}
      title={name}
      subtitle={t(`teams.workout.statuses.${status}`)}
      trailing={
        onExcuse && (
          // Keyed, so that a recycled row doesn't take over another member's spinner.
          <Button
            key={id}
            small
            variant="quiet"
            label={t(`teams.workout.${action}`)}
            aria-label={t(`teams.workout.${action}Named`, { name })}
            onPress={() => onExcuse(going)}
          />
        )
      }
    />
  );
}
