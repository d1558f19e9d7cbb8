import type { Attention } from '../schemas/attention';
import type { RosterRow } from '../schemas/roster';
import { matcherFor } from '../search/words';

export const STATES = ['needs_attention', 'not_logged', 'ok'] as const;

/** Most pressing first. The last is no reason to worry, only to ask. */
export const CONCERNS = [
  'not_fueled',
  'missed_recovery',
  'behind_on_energy',
  'behind_on_water',
  'under_target',
  'trains_unlogged',
] as const;
type Concern = (typeof CONCERNS)[number];

/** `waiting` is for a profile, or for a parent's consent. */
const GROUPS = [...STATES, 'waiting'] as const;
export type Group = (typeof GROUPS)[number];

/** What a roster can be narrowed to. */
export type Focus = Attention['state'] | Concern;

type Judged = Pick<RosterRow, 'athleteId' | 'attention'>;

function focusesOf(attention: Attention | null): Focus[] {
  if (!attention) return [];
  const focuses: Focus[] = [attention.state, ...attention.reasons.map(({ kind }) => kind)];
  if (attention.trainsAt && attention.notLogged.includes('food')) focuses.push('trains_unlogged');
  return focuses;
}

export function countByFocus(rows: readonly Judged[]): ReadonlyMap<Focus, number> {
  const counts = new Map<Focus, number>();
  for (const focus of rows.flatMap(row => focusesOf(row.attention))) {
    counts.set(focus, (counts.get(focus) ?? 0) + 1);
  }
  return counts;
}

/** Each typed word must start a word of the name or the sport. */
export function findAthletes<Row extends Pick<RosterRow, 'displayName' | 'sport' | 'teamIds'>>(
  rows: readonly Row[],
  { query, teamId }: { query: string; teamId?: string },
): Row[] {
  const matches = matcherFor(query);
  return rows.filter(
    row =>
      (!teamId || row.teamIds.includes(teamId)) && matches(`${row.displayName} ${row.sport ?? ''}`),
  );
}

function urgencyOf(attention: Attention | null) {
  const reason = attention?.reasons[0];
  return reason ? CONCERNS.indexOf(reason.kind) : CONCERNS.length;
}

/**
 * Those who need a word come first, by the kind of reason. Beyond that the order of names is kept,
 * so that nobody is ranked by their figures. A row that is also in `placedAs` goes where that
 * earlier version of it would.
 */
export function triage<Row extends Judged>(
  rows: readonly Row[],
  focus: Focus | null,
  placedAs: readonly Judged[] = [],
): { group: Group; rows: Row[] }[] {
  const earlier = new Map(placedAs.map(row => [row.athleteId, row]));
  const attentionOf = (row: Row) => (earlier.get(row.athleteId) ?? row).attention;
  const shown = focus ? rows.filter(row => focusesOf(attentionOf(row)).includes(focus)) : rows;
  return GROUPS.map(group => ({
    group,
    rows: shown
      .filter(row => (attentionOf(row)?.state ?? 'waiting') === group)
      .sort((a, b) => urgencyOf(attentionOf(a)) - urgencyOf(attentionOf(b))),
  })).filter(section => section.rows.length > 0);
}
