import { sumBy } from '@topoff/core/numbers';
import { isStaff } from '@topoff/core/permissions';
import { HEARTBEAT_MS } from '@topoff/core/schemas/stream';
import type { Role } from '@topoff/core/schemas/user';
import type { Context } from '../context';
import type { Caller } from '../services/access';
import type { RosterReader } from '../services/staff/roster';
import type { Follow } from '../store/follows';
import { CATCH_UP_MS } from './eventBus';
import type { EventQueue } from './eventQueue';
import { UserIndex } from './userIndex';

export const MAX_STREAMS_PER_USER = 10;

/** An open stream, with the revs that it has been told of. */
interface Stream {
  userId: string;
  role: Role;
  tokenHash: string;
  queue: EventQueue;
  accountRev: number;
  journalRevs: Map<string, number>;
}

/**
 * This process's open streams. What a stream is sent follows from comparing its revs with the
 * store's. The event bus only says where to look first, so a lost notice delays and loses nothing.
 */
export function startStreamHub({ store, events, clock, logger }: Context, roster: RosterReader) {
  const streams = new UserIndex<Stream>();
  const athletesToCheck = new Set<string>();
  const streamsToCheck = new Set<Stream>();
  let checking: Promise<void> | undefined;

  const streamsBehind = ({ userId, athleteId, rev }: Follow) =>
    streams.of([userId]).filter(stream => stream.journalRevs.get(athleteId) !== rev);

  async function announce(follows: Follow[]) {
    const news = follows.filter(follow => streamsBehind(follow).length > 0);
    const supervised = news.filter(follow => follow.userId !== follow.athleteId);
    if (supervised.length > 0) {
      for (const { supervisorId, row } of await roster.rowsFor(supervised)) {
        streams.of([supervisorId]).forEach(({ queue }) => queue.put('roster', row, row.athleteId));
      }
    }
    for (const follow of news) {
      for (const stream of streamsBehind(follow)) {
        stream.journalRevs.set(follow.athleteId, follow.rev);
        if (!isStaff(stream.role)) {
          stream.queue.put('sync', {});
        }
      }
    }
  }

  async function catchUp(lagging: Stream[]) {
    const follows = await store.follows.ofUsers(lagging.map(stream => stream.userId));
    const followed = new Set(follows.map(({ userId, athleteId }) => `${userId} ${athleteId}`));
    for (const stream of lagging) {
      const kept = [...stream.journalRevs].filter(([id]) => followed.has(`${stream.userId} ${id}`));
      stream.journalRevs = new Map(kept);
    }
    await announce(follows);
  }

  async function checkStreams(toCheck: Stream[]) {
    const found = await store.follows.sessionRevs(
      toCheck.map(stream => stream.tokenHash),
      clock.now().toISOString(),
    );
    const sessions = new Map(found.map(session => [session.tokenHash, session]));
    const lagging: Stream[] = [];
    for (const stream of toCheck) {
      const session = sessions.get(stream.tokenHash);
      if (!session) {
        stream.queue.end();
        continue;
      }
      if (session.accountRev !== stream.accountRev) {
        stream.accountRev = session.accountRev;
        stream.queue.put('sync', {});
      }
      if (session.journalRevs !== sumBy([...stream.journalRevs.values()], rev => rev)) {
        lagging.push(stream);
      }
    }
    if (lagging.length > 0) {
      await catchUp(lagging);
    }
  }

  async function checkWaiting() {
    const athleteIds = [...athletesToCheck];
    const toCheck = [...streamsToCheck];
    athletesToCheck.clear();
    streamsToCheck.clear();
    if (toCheck.length > 0) {
      await checkStreams(toCheck);
    }
    if (athleteIds.length > 0 && !streams.isEmpty) {
      await announce(await store.follows.ofAthletes(athleteIds));
    }
  }

  /** One check runs at a time, so rows go out in order and load only makes the batches larger. */
  function check(toCheck: Stream[], athleteIds: string[] = []) {
    toCheck.forEach(stream => streamsToCheck.add(stream));
    athleteIds.forEach(id => athletesToCheck.add(id));
    if (!checking && streamsToCheck.size + athletesToCheck.size > 0) {
      checking = checkWaiting()
        .catch(err => logger.warn({ err }, 'live events wait for the next catch-up'))
        .finally(() => {
          checking = undefined;
          check([]);
        });
    }
  }

  const subscriptions = [
    events.subscribe('athletes', ids => check([], ids)),
    events.subscribe('accounts', ids => check(streams.of(ids))),
  ];
  const timers = [
    setInterval(() => check(streams.all()), CATCH_UP_MS),
    setInterval(() => streams.all().forEach(one => one.queue.put('heartbeat', {})), HEARTBEAT_MS),
  ].map(timer => timer.unref());
  let stopped = false;

  return {
    /** Once this has resolved, every change reaches the queue. Returns the way to leave. */
    async join({ actor, tokenHash, accountRev }: Caller, queue: EventQueue): Promise<() => void> {
      const { id: userId, role } = actor;
      const follows = await store.follows.ofUsers([userId]);
      const journalRevs = new Map(follows.map(follow => [follow.athleteId, follow.rev]));
      const stream = { userId, role, tokenHash, queue, accountRev, journalRevs };
      streams.add(stream);
      queue.put('heartbeat', {});
      // The oldest gives way, since it is the likeliest to be a dead connection.
      const own = streams.of([userId]);
      (stopped ? own : own.slice(0, -MAX_STREAMS_PER_USER)).forEach(one => one.queue.end());
      return () => {
        queue.end();
        streams.remove(stream);
      };
    },

    async stop() {
      stopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      timers.forEach(clearInterval);
      streams.all().forEach(stream => stream.queue.end());
      streamsToCheck.clear();
      athletesToCheck.clear();
      await checking;
    },
  };
}
