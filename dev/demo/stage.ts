import type { Route } from '@topoff/core/api/route';
import { MS_PER_MINUTE, shiftDate, toMinute } from '@topoff/core/dates';
import { notFound } from '@topoff/core/refusal';
import type { Session } from '@topoff/core/schemas/user';
import { buildApp } from '../../server/src/app';
import { wallClockIn } from '../../server/src/clock';
import type { Context } from '../../server/src/context';
import { sha256 } from '../../server/src/services/secrets';
import { startSession } from '../../server/src/services/account/sessions';
import { createRouteCaller } from '../server/routeCaller';
import { createStandInPorts } from '../server/standInPorts';
import { startOfDayMs } from '../squad/logHistory';

const HISTORY_DAYS = 28;

export async function sessionOf(context: Context, userId: string): Promise<Session> {
  const user = await context.store.users.find(userId);
  if (!user?.email) throw notFound('account');
  return startSession(context, { ...user, email: user.email });
}

export type Stage = Awaited<ReturnType<typeof openStage>>;

/** A second copy of the server on the same store, with no rate limits and a clock that can go back. */
export async function openStage(
  { store, logger, mailer, clock: present }: Context,
  timeZone: string,
) {
  let past: Date | undefined;
  const clock = { now: () => past ?? present.now() };
  const ports = { ...createStandInPorts({ store, clock, logger }), mailer };
  const { app, context } = await buildApp(ports, { limitFactor: Infinity });
  const routes = createRouteCaller(app);
  const sessions = new Map<string, Session>();
  const today = wallClockIn(timeZone, present.now()).date;
  const instantAt = (date: string, time: string) =>
    new Date(startOfDayMs(date, timeZone) + toMinute(time) * MS_PER_MINUTE);

  return {
    context,
    timeZone,
    today,
    firstDay: shiftDate(today, -HISTORY_DAYS),
    instantAt,

    async call<R extends Route>(
      { id }: { id: string },
      route: R,
      request?: Parameters<typeof routes.call<R>>[2],
    ) {
      const session = sessions.get(id) ?? (await sessionOf({ ...context, clock: present }, id));
      sessions.set(id, session);
      return routes.call(session, route, request);
    },

    /** Does something as if it were an earlier date and time. */
    async backAt(date: string, time: string, work: () => Promise<unknown>) {
      past = instantAt(date, time);
      await work().finally(() => (past = undefined));
    },

    async close() {
      for (const { token } of sessions.values()) await store.sessions.remove(sha256(token));
      await app.close();
    },
  };
}
