import { datesFromTo, shiftDate } from '@topoff/core/dates';
import type { Actor } from '@topoff/core/permissions';
import type { TeamWeek } from '@topoff/core/schemas/report';
import { weekDayOf } from '@topoff/core/staff/week';
import { wallClockIn } from '../../clock';
import type { Context } from '../../context';
import { visibleMembersOf } from './audience';
import { summarize } from '../journal/history';

export async function readTeamWeek(
  context: Context,
  actor: Actor,
  teamId: string,
  firstDate?: string,
): Promise<TeamWeek> {
  const { name, athletes } = await visibleMembersOf(context, actor, teamId);
  const todays = athletes.map(athlete => athlete.today).sort();
  const latestToday = todays.at(-1) ?? wallClockIn('UTC', context.clock.now()).date;
  const from = firstDate ?? shiftDate(latestToday, -6);
  const to = shiftDate(from, 6);
  const summaries = await summarize(
    context.store,
    athletes.map(({ athleteId }) => ({ athleteId, from, to })),
  );
  return {
    teamName: name,
    dates: datesFromTo(from, to),
    items: athletes.map(({ athleteId, displayName, today }) => ({
      athleteId,
      displayName,
      days: (summaries.get(athleteId) ?? []).map(summary => weekDayOf(summary, today)),
    })),
  };
}
