import type { BodyOf } from '@topoff/core/api/route';
import type { sync } from '@topoff/core/api/sync';
import { wallClockAt } from '@topoff/core/dates';
import { statusOf } from '@topoff/core/journal/profile';
import { isStaff } from '@topoff/core/permissions';
import type { AthleteFile, JournalUpdate, SyncReply } from '@topoff/core/schemas/sync';
import { utcOffsetIn } from '../../clock';
import type { Context } from '../../context';
import type { JournalHead } from '../../store/journals';
import type { Repositories } from '../../store/store';
import type { Caller } from '../access';
import { athleteOf, requireAthlete } from '../athletes';
import { sha256 } from '../secrets';
import { staffStampsOf } from '../staff/stamps';
import { formatCursor, parseCursor, type Cursor } from './syncCursor';

/** Coming days are small and don't count, so the first page always reaches today. */
const PAST_DAYS_PER_PAGE = 60;

export async function readFile(store: Repositories, id: string, now: Date): Promise<AthleteFile> {
  return {
    athlete: athleteOf(await requireAthlete(store, id), now),
    bases: await store.athletes.bases(id),
    goals: await store.goals.list(id),
    savedFoods: await store.savedFoods.list(id),
  };
}

const newestRevOf = (cursor: Cursor) => cursor.page?.rev ?? cursor.rev;

/** The head is read before the days, so a change that lands meanwhile is sent again, never missed. */
async function updateOf(
  { store, clock }: Context,
  head: JournalHead,
  sent: string | undefined,
): Promise<JournalUpdate | undefined> {
  const { athleteId, epoch } = head;
  const now = clock.now();
  const utcOffsetMin = utcOffsetIn(head.timeZone, now);
  const today = wallClockAt(now.getTime(), utcOffsetMin).date;
  const status = statusOf(head.birthDate, today, head.hasParent);
  const standing = sha256([utcOffsetMin, status, head.managed, head.displayName].join()).slice(
    0,
    8,
  );
  if (sent === formatCursor({ epoch, rev: head.rev, standing })) {
    return undefined;
  }

  const parsed = parseCursor(sent ?? '');
  const held = parsed?.epoch === epoch && newestRevOf(parsed) <= head.rev ? parsed : undefined;
  const since = held?.rev ?? 0;
  const upTo = held?.page?.rev ?? head.rev;
  const changed = await store.days.changedSince(athleteId, since);
  const waiting = changed.filter(date => !held?.page || date < held.page.date);
  const dates = waiting.slice(0, waiting.filter(date => date > today).length + PAST_DAYS_PER_PAGE);
  const pausedAt = dates.length < waiting.length ? dates.at(-1) : undefined;
  const fileIsCurrent = held?.standing === standing && head.fileRev <= newestRevOf(held);
  return {
    athleteId,
    cursor: formatCursor(
      pausedAt
        ? { epoch, standing, rev: since, page: { rev: upTo, date: pausedAt } }
        : { epoch, standing, rev: upTo },
    ),
    more: pausedAt !== undefined || upTo < head.rev,
    restart: Boolean(sent) && !held,
    file: fileIsCurrent ? null : await readFile(store, athleteId, now),
    days: await store.journals.recordsOn(athleteId, dates),
  };
}

export async function changesSince(
  context: Context,
  caller: Caller,
  { cursors }: BodyOf<typeof sync>,
): Promise<SyncReply> {
  const { actor, accountRev } = caller;
  const catalogVersion = context.catalog.current().catalog.version;
  const serverTime = context.clock.now().toISOString();
  const account = { user: actor, accountRev, catalogVersion, serverTime };
  if (isStaff(actor.role)) {
    const stamps = await staffStampsOf(context, caller);
    return { ...account, athleteIds: [], journals: [], stamps };
  }
  const heads = await context.store.journals.headsKeptBy(actor.id);
  const sent = new Map(cursors.map(({ athleteId, cursor }) => [athleteId, cursor]));
  const updates = await Promise.all(
    heads.map(head => updateOf(context, head, sent.get(head.athleteId))),
  );
  return {
    ...account,
    athleteIds: heads.map(head => head.athleteId),
    journals: updates.filter(update => update !== undefined),
  };
}
