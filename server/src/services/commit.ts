import type { WriteContext } from '@topoff/core/journal/writeContext';
import { assertAllowed } from '@topoff/core/permissions';
import type { Context } from '../context';
import type { Repositories } from '../store/store';
import { subjectOf, writeContextOf, type Caller, type DatedSubject } from './access';

/** The repositories inside a transaction, and who is to hear of it once it has committed. */
export interface Tx extends Repositories {
  athletesChanged(athleteIds: readonly string[]): void;
  /** Also bumps `users.rev`. */
  accountsChanged(userIds: readonly string[]): void;
}

export async function commit<Result>(
  { store, events }: Context,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const athletes = new Set<string>();
  const accounts = new Set<string>();
  const result = await store.transaction(async repositories => {
    const outcome = await work({
      ...repositories,
      athletesChanged: ids => ids.forEach(id => athletes.add(id)),
      accountsChanged: ids => ids.forEach(id => accounts.add(id)),
    });
    if (accounts.size > 0) {
      await repositories.users.bumpRevs([...accounts]);
    }
    return outcome;
  });
  if (athletes.size > 0) {
    events.athletesChanged([...athletes]);
  }
  if (accounts.size > 0) {
    events.accountsChanged([...accounts]);
  }
  return result;
}

/**
 * Locks the athletes and only then reads the actor's links. An unlink takes the same lock, so
 * what this returns holds until the commit.
 */
async function lockSubjects(
  { clock }: Context,
  tx: Repositories,
  actorId: string,
  athleteIds: readonly string[],
): Promise<Map<string, DatedSubject>> {
  await tx.athletes.lock(athleteIds);
  const found = await tx.access.subjects(actorId, athleteIds);
  return new Map(found.map(facts => [facts.athleteId, subjectOf(facts, clock.now())]));
}

/** A write to the athlete whom the call concerns: under their lock, and allowed as of that lock. */
export function commitToAthlete<Result>(
  context: Context,
  caller: Caller,
  work: (tx: Tx, write: WriteContext) => Promise<Result>,
): Promise<Result> {
  const { actor, action, entitled } = caller;
  const write = writeContextOf(context, caller);
  return commit(context, async tx => {
    const subjects = await lockSubjects(context, tx, actor.id, [write.athleteId]);
    assertAllowed(actor, action, { subject: subjects.get(write.athleteId), entitled });
    tx.athletesChanged([write.athleteId]);
    return work(tx, write);
  });
}
