import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isActive, type LinkRecord, type TeamRecord } from '@topoff/core/links/records';
import { settledTerms, tiesBetween, type Decision } from '@topoff/core/links/settle';
import type { Context } from '../../context';
import type { Tx } from '../commit';

type Pair = Pick<LinkRecord, 'athleteId' | 'supervisorId' | 'kind'>;

export interface LinkDecision extends Pair {
  decision: Decision;
}

const byPair = <P extends Pair>(pairs: readonly P[]) =>
  new Map(pairs.map(pair => [`${pair.athleteId}/${pair.supervisorId}`, pair]));

const pairsIn = (teams: readonly TeamRecord[], athleteIds: ReadonlySet<string>) =>
  teams.flatMap(({ staffIds, memberIds, applicantIds }) =>
    [...memberIds, ...applicantIds]
      .filter(athleteId => athleteIds.has(athleteId))
      .flatMap(athleteId =>
        staffIds.map((supervisorId): Pair => ({ athleteId, supervisorId, kind: 'staff' })),
      ),
  );

/**
 * The one place where links are written. Call it under the athletes' lock, after any change to
 * their teams. It tells everyone concerned, and returns the athletes' links as they then are.
 */
export async function settleLinks(
  { clock }: Context,
  tx: Tx,
  athleteIds: readonly string[],
  decisions: readonly LinkDecision[] = [],
): Promise<LinkRecord[]> {
  const teams = await tx.teams.ofAthletes(athleteIds);
  const current = byPair(await tx.links.ofAthletes(athleteIds));
  const decided = byPair(decisions);
  const pairs = byPair([...pairsIn(teams, new Set(athleteIds)), ...decisions, ...current.values()]);

  const outcomes = [...pairs].map(([key, { athleteId, supervisorId, kind }]) => {
    const before = current.get(key);
    const { id = randomUUID(), createdAt = clock.now().toISOString() } = before ?? {};
    const link = { id, athleteId, supervisorId, kind, createdAt };
    const ties = tiesBetween(athleteId, supervisorId, teams);
    const terms = settledTerms(before, ties, decided.get(key)?.decision);
    return { ...link, before, after: terms ? { ...link, ...terms } : undefined };
  });
  const changes = outcomes.filter(({ before, after }) => !isDeepStrictEqual(before, after));

  await tx.links.save(changes.flatMap(({ after }) => after ?? []));
  await tx.links.remove(changes.filter(({ after }) => !after).map(({ id }) => id));
  await tx.messages.dropScheduled(
    changes.filter(({ before, after }) => isActive(before) && !isActive(after)),
  );
  tx.athletesChanged(athleteIds);
  tx.accountsChanged([
    ...athleteIds,
    ...outcomes.map(({ supervisorId }) => supervisorId),
    ...teams.flatMap(team => team.staffIds),
  ]);
  return outcomes.flatMap(({ after }) => after ?? []);
}

/** Tells these athletes, and every adult who is or asks to be linked to them, to read afresh. */
export async function announceAround(tx: Tx, athleteIds: readonly string[]): Promise<void> {
  const links = await tx.links.ofAthletes(athleteIds);
  tx.athletesChanged(athleteIds);
  tx.accountsChanged([...athleteIds, ...links.map(link => link.supervisorId)]);
}
