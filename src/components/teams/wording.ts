import type { Team, TeamSchedule } from '@topoff/core/schemas/team';
import { formatDate, formatTime } from '../../i18n/formatDates';
import { t } from '../../i18n/i18n';

export const sizeOf = (team: Team) => team.members.length + team.hiddenCount;

export const sizeText = (team: Team) => t('teams.athletes', { count: sizeOf(team) });

export const ownerNameOf = ({ staff: [owner] }: Team) => owner?.displayName ?? '';

export const datesText = (dates: readonly string[]) =>
  dates.map(date => formatDate(date, 'monthDay')).join(', ');

function groupsOf<Item>(items: readonly Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()];
}

/** One entry for each member, with a line for each workout of theirs that is in the way. */
export const clashesByMember = (clashes: TeamSchedule['clashes']) =>
  groupsOf(clashes, clash => clash.athleteId).map(own => ({
    athleteId: own[0].athleteId,
    name: own[0].displayName,
    lines: groupsOf(own, clash => `${clash.startTime} ${clash.type}`).map(alike =>
      t('teams.clashes.line', {
        type: alike[0].type,
        time: formatTime(alike[0].startTime),
        dates: datesText(alike.map(clash => clash.date)),
      }),
    ),
  }));
