import type { Coverage } from '../schemas/billing';

/** For a team, or for an athlete on these teams. With no team, only one's own entitlement counts. */
export const covers = (coverage: Coverage, teamIds: readonly string[]) =>
  coverage.own || teamIds.some(id => coverage.teamIds.includes(id));

/** For what belongs to no one team, such as templates. */
export const coversAnything = (coverage: Coverage) => covers(coverage, coverage.teamIds);
