import type { WriteContext } from '@topoff/core/journal/writeContext';
import { notFound, Refusal } from '@topoff/core/refusal';
import type { Context } from '../../context';
import type { LogKind, LogsByKind } from '../../store/logs';
import type { Repositories } from '../../store/store';
import { writeContextOf, type Caller } from '../access';
import { capReached, CAPS } from '../caps';
import { commitToAthlete } from '../commit';
import { isRepeatedEdit } from './replays';

/** Once a child has their own account, a parent's queue reaches only the logs from before that. */
function assertInReach({ actor, subject }: Caller, log: LogsByKind[LogKind]): void {
  const handOver = actor.id === log.athleteId ? undefined : subject?.handOver;
  if (handOver && (new Date(log.loggedAt) >= handOver.at || log.date > handOver.date)) {
    const message = 'They have their own account now, so they log this themselves.';
    throw new Refusal(403, 'handed_over', message);
  }
}

/** A replay answers with the log as it now stands, or as it was sent if it has been deleted. */
export async function addLog<Kind extends LogKind>(
  context: Context,
  caller: Caller,
  kind: Kind,
  id: string,
  build: (write: WriteContext) => LogsByKind[Kind],
): Promise<LogsByKind[Kind]> {
  async function addOnce({ logs }: Repositories, write: WriteContext) {
    let log: LogsByKind[Kind];
    try {
      log = build(write);
    } catch (refusal) {
      // The catalog may have dropped the item since this log first arrived.
      return (await logs.find(kind, write.athleteId, id)) ?? Promise.reject(refusal);
    }
    assertInReach(caller, log);
    if (await logs.add(kind, log, CAPS['logs in a day'])) {
      return log;
    }
    const existing = await logs.find(kind, write.athleteId, id);
    if (existing === undefined) {
      throw capReached('logs in a day');
    }
    return existing ?? log;
  }

  const write = writeContextOf(context, caller);
  if (write.actorId !== write.athleteId) {
    return commitToAthlete(context, caller, addOnce);
  }
  // An athlete's own log rests on no link that could end meanwhile, so one statement is enough.
  const log = await addOnce(context.store, write);
  context.events.athletesChanged([write.athleteId]);
  return log;
}

export function editLog<Kind extends LogKind>(
  context: Context,
  caller: Caller,
  kind: Kind,
  { id, editId }: { id: string; editId: string | undefined },
  edit: (log: LogsByKind[Kind], today: string) => LogsByKind[Kind],
): Promise<LogsByKind[Kind]> {
  return commitToAthlete(context, caller, async (tx, { athleteId, today }) => {
    const log = await tx.logs.find(kind, athleteId, id);
    if (!log) {
      throw notFound('log');
    }
    if (await isRepeatedEdit(tx, athleteId, editId)) {
      return log;
    }
    const edited = edit(log, today);
    [log, edited].forEach(one => assertInReach(caller, one));
    if (edited.date !== log.date && (await tx.logs.countOn(edited)) >= CAPS['logs in a day']) {
      throw capReached('logs in a day');
    }
    await tx.logs.replace(kind, edited);
    return edited;
  });
}

export const deleteLog = (context: Context, caller: Caller, kind: LogKind, id: string) =>
  commitToAthlete(context, caller, async (tx, { athleteId }) => {
    const log = caller.subject?.justHandedOver && (await tx.logs.find(kind, athleteId, id));
    if (log) {
      assertInReach(caller, log);
    }
    await tx.logs.remove(kind, athleteId, id);
  });
