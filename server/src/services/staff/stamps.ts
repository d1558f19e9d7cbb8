import type { StaffStamps } from '@topoff/core/schemas/sync';
import { utcOffsetIn, wallClockIn } from '../../clock';
import type { Context } from '../../context';
import type { Caller } from '../access';
import { coverageOf } from '../entitled';
import { PLAN_RULES_VERSION } from '../journal/days';
import { sha256 } from '../secrets';
import { describeTeams } from '../teams/readTeams';
import { rosterReaderOf } from './roster';

const stampOf = (...facts: unknown[]) => sha256(JSON.stringify(facts)).slice(0, 16);

/**
 * Revs tell of every write. What also changes with the clock is stamped as it reads now: the
 * roster's reasons, a team's next workout and code, and a plan that lapses.
 */
export async function staffStampsOf(
  context: Context,
  { actor, accountRev }: Caller,
): Promise<StaffStamps> {
  const now = context.clock.now();
  const covered = await coverageOf(context, actor.id);
  const [entitlements, teams, followed] = await Promise.all([
    context.store.entitlements.list(actor.id, now.toISOString()),
    describeTeams(context, actor, covered),
    rosterReaderOf(context).followedBy(actor.id),
  ]);
  // The date is for the user's own code, which has at least a day left when it is read.
  const { date } = wallClockIn('UTC', now);
  const account = stampOf(accountRev, date, entitlements, covered.coverage, teams);
  const journals = stampOf(
    account,
    PLAN_RULES_VERSION,
    context.catalog.current().catalog.version,
    followed.journals.map(one => [
      one,
      wallClockIn(one.timeZone, now).date,
      utcOffsetIn(one.timeZone, now),
    ]),
  );
  return { account, journals, roster: stampOf(journals, followed.rows) };
}
