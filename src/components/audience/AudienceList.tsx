import type { Audience } from '@topoff/core/schemas/audience';
import type { Roster, RosterRow } from '@topoff/core/schemas/roster';
import { membersOf } from '@topoff/core/staff/audience';
import { findAthletes } from '@topoff/core/staff/triage';
import Shield from 'lucide-react-native/icons/shield';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { CheckRow } from '../CheckRow';
import { Pills } from '../forms/Pills';
import { SearchField } from '../forms/SearchField';
import { RecyclingList } from '../RecyclingList';
import { SectionLabel } from '../SectionLabel';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  roster: Pick<Roster, 'items' | 'teams'>;
  value: Audience;
  onChange(value: Audience): void;
}

const idOf = (row: RosterRow) => row.athleteId;

export function AudienceList({ roster: { items, teams }, value, onChange }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = findAthletes(items, { query }).filter(row => !row.locked);
  const chosen = new Set(membersOf(items, value).map(idOf));
  const allChosen = found.every(row => chosen.has(row.athleteId));

  function mark(rows: readonly RosterRow[], checked: boolean) {
    const ids = new Set(chosen);
    rows.forEach(({ athleteId }) => (checked ? ids.add(athleteId) : ids.delete(athleteId)));
    onChange({ athleteIds: [...ids] });
  }

  const markAll = found.length > 1 && (
    <Button
      small
      variant="quiet"
      label={t(allChosen ? 'messages.audience.clear' : 'messages.audience.all')}
      onPress={() => mark(found, !allChosen)}
    />
  );

  const header = (
    <Stack gap="xs">
      {teams.length > 0 && query === '' && (
        <Pills
          scroll
          label={t('messages.audience.wholeTeam')}
          options={teams.map(({ id, name }) => ({ value: id, label: name, icon: Shield }))}
          value={value.teamId}
          onChange={teamId => onChange({ teamId })}
        />
      )}
      <SectionLabel action={markAll}>
        {t('messages.audience.athletes', { count: found.length })}
      </SectionLabel>
    </Stack>
  );

  return (
    <Stack grow>
      <SearchField
        label={t('messages.audience.search')}
        placeholder={t('common.search')}
        value={query}
        onChange={setQuery}
      />
      <RecyclingList
        data={found}
        keyExtractor={idOf}
        renderItem={({ item }) => (
          <CheckRow
            title={item.displayName}
            subtitle={item.sport ?? undefined}
            value={chosen.has(item.athleteId)}
            onChange={checked => mark([item], checked)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<Text color="soft">{t('messages.audience.nobodyFound')}</Text>}
        keyboardDismissMode="on-drag"
      />
    </Stack>
  );
}
