import { END_OF_TIME } from '@topoff/core/dates';
import type { Actor } from '@topoff/core/permissions';
import { notFound } from '@topoff/core/refusal';
import type { AccountExport } from '@topoff/core/schemas/account';
import type { Context } from '../../context';
import type { Page } from '../../store/messages';
import { ownAccess } from '../links/listAccess';
import { readFile } from '../journal/sync';
import { asOccurrence } from '../teams/copies';

const ALL_TIME = { from: '1900-01-01', to: END_OF_TIME };
const ONE_PAGE: Page = { limit: Number.MAX_SAFE_INTEGER };

/** Day plans are left out, since they follow from the bases and the workouts. */
async function journalOf({ store, clock }: Context, athleteId: string) {
  const [journal] = await store.journals.records([{ athleteId, ...ALL_TIME }]);
  return journal && { ...(await readFile(store, athleteId, clock.now())), days: journal.days };
}

async function teamsRunBy({ store }: Context, actor: Actor) {
  const teams = await store.teams.ofStaff(actor.id);
  const starts = teams.map(team => ({ teamId: team.id, date: ALL_TIME.from }));
  const workouts = await store.teamWorkouts.from(starts);
  return teams.map(({ id, name, ownerId }) => ({
    id,
    name,
    owned: ownerId === actor.id,
    workouts: workouts.filter(workout => workout.teamId === id).map(asOccurrence),
  }));
}

/** Holds no password hash, session or code, and no other person's journal. */
export async function exportData(context: Context, userId: string): Promise<AccountExport> {
  const { store } = context;
  const exportedAt = context.clock.now().toISOString();
  const user = await store.users.find(userId);
  if (!user) {
    throw notFound('account');
  }
  const { id, role, displayName, email, createdAt } = user;
  const { items, requests, declined, teams } = await ownAccess(context, user);
  const data = {
    account: { id, role, displayName, email, createdAt },
    ...(await journalOf(context, id)),
    links: [...new Set([...items, ...requests, ...declined])],
    teams: [...teams, ...(await teamsRunBy(context, user))],
    messagesReceived: await store.inboxes.list(id, ONE_PAGE),
    messagesSent: await store.messages.listSent(id, ONE_PAGE),
    mealTemplates: await store.templates.list(id),
    entitlements: await store.entitlements.list(id, exportedAt),
  };
  return { exportedAt, data };
}
