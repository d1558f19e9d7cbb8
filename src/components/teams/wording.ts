import { groupBy } from '@topoff/core/groupBy';
import type { Team, TeamSchedule } from '@topoff/core/schemas/team';
import { formatDate, formatTime } from '../../i18n/formatDates';
import { t } from '../../i18n/i18n';

export const sizeOf = (team: Team) => team.members.length + team.hiddenCount;

export const sizeText = (team: Team) => t('teams.athletes', { count: sizeOf(team) });

export const ownerNameOf = ({ staff: [owner] }: Team) => owner?.displayName ?? '';

export const datesText = (dates: readonly string[]) =>
  dates.map(date => formatDate(date, 'monthDay')).join(', ');

/** One entry for each member, with a line for each workout of theirs that is in the way. */
export const clashesByMember = (clashes: TeamSchedule['clashes']) =>
  [...groupBy(clashes, clash => clash.athleteId).values()].map(own => ({
    athleteId: own[0].athleteId,
    name: own[0].displayName,
    lines: [...groupBy(own, clash => `${clash.startTime} ${clash.type}`).values()].map(alike =>
      t('teams.clashes.line', {
        type: alike[0].type,
        time: formatTime(alike[0].startTime),
        dates: datesText(alike.map(clash => clash.date)),
      }),
    ),
  }));
