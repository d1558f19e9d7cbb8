import type { Roster } from '@topoff/core/schemas/roster';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../CheckRow';
import { Pill } from '../Pill';
import { Sheet } from '../Sheet';
import { Stack } from '../Stack';
import { useSheet } from '../useSheet';

type Team = Roster['teams'][number];

interface Props {
  teams: readonly Team[];
  team: Team | undefined;
  onChange(teamId: string | undefined): void;
}

export function TeamFilter({ teams, team, onChange }: Props) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const label = t('roster.team');
  const all = { id: undefined, name: t('roster.allTeams') };
  return (
    <>
      <Pill
        icon={Shield}
        label={label}
        aria-label={t('common.labeled', { label, value: (team ?? all).name })}
        chosen={team !== undefined}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={label}>
        <Stack gap="none" role="radiogroup" aria-label={label}>
          {[all, ...teams].map(({ id, name }) => (
            <CheckRow
              key={id ?? name}
              role="radio"
              title={name}
              value={id === team?.id}
              onChange={() => {
                onChange(id);
                sheet.props.onClose();
              }}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
