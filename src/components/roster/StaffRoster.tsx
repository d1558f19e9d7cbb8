import type { Roster, RosterRow } from '@topoff/core/schemas/roster';
import type { Focus } from '@topoff/core/staff/triage';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../forms/SearchField';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { Stack } from '../Stack';
import { TabHeader } from '../TabHeader';
import { BulkActions } from './BulkActions';
import { FocusPicker } from './FocusPicker';
import { RosterList } from './RosterList';
import { TeamFilter } from './TeamFilter';
import { useSelection } from './useSelection';
import { NO_FILTER, useTriage } from './useTriage';

interface Props {
  roster: Roster;
  now: number;
  /** The athlete in the pane beside the roster. */
  openId?: string;
  /** Banners, which stay in view. */
  notices: ReactNode;
  renderRefreshControl(onRefreshed: () => void): ScrollViewProps['refreshControl'];
  /** Must keep its identity, or every row renders again. */
  onOpen(athleteId: string): void;
  add: { label: string; onPress(): void };
  onMessage(athleteIds: string[], topic: Focus | undefined): void;
  onAssign?(athleteIds: string[]): void;
}

const reachableIds = (rows: readonly RosterRow[]) =>
  rows.flatMap(row => (row.attention ? row.athleteId : []));

export function StaffRoster({
  roster,
  notices,
  renderRefreshControl,
  add,
  onMessage,
  onAssign,
  ...list
}: Props) {
  const { t } = useTranslation();
  const { filter, team, counts, sections, touch, release, changeFilter } = useTriage(roster);
  const selection = useSelection();
  const { ids } = selection;
  const shownIds = reachableIds(sections.flatMap(({ rows }) => rows));
  const isGroup = (filter.focus !== null || team !== undefined) && shownIds.length > 0;

  const header = (
    <TabHeader
      eyebrow={team?.name ?? t('roster.athletes', { count: roster.items.length })}
      title={t('roster.title')}
      add={add}
      action={
        <Button
          small
          variant="quiet"
          label={ids ? t('common.done') : t('roster.select.start')}
          onPress={ids ? selection.stop : selection.startOver}
        />
      }
    />
  );

  const filters = (
    <Stack>
      <FocusPicker
        counts={counts}
        focus={filter.focus}
        onChange={focus => changeFilter({ focus })}
      />
      <Row>
        <Stack grow>
          <SearchField
            label={t('roster.search')}
            placeholder={t('common.search')}
            value={filter.query}
            onChange={query => changeFilter({ query })}
          />
        </Stack>
        {roster.teams.length > 0 && (
          <TeamFilter
            teams={roster.teams}
            team={team}
            onChange={teamId => changeFilter({ teamId })}
          />
        )}
      </Row>
    </Stack>
  );

  const footer = (ids || isGroup) && (
    <BulkActions
      athleteIds={ids ? reachableIds(roster.items).filter(id => ids.has(id)) : shownIds}
      shownIds={shownIds}
      selection={selection}
      onMessage={athleteIds => onMessage(athleteIds, filter.focus ?? undefined)}
      onAssign={onAssign}
    />
  );

  return (
    <Screen scroll={false} header={header} footer={footer}>
      {notices}
      <RosterList
        {...list}
        sections={sections}
        showSport={!team && roster.teams.length > 1}
        selection={selection}
        header={filters}
        refreshControl={renderRefreshControl(release)}
        onTouch={touch}
        empty={
          <EmptyState
            icon={SearchX}
            color="soft"
            title={t('roster.nobody.title')}
            message={t('roster.nobody.message')}
            action={{ label: t('roster.nobody.action'), onPress: () => changeFilter(NO_FILTER) }}
          />
        }
      />
    </Screen>
  );
}
