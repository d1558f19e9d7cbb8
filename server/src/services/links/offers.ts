import { isGuardian, mayApprove } from '@topoff/core/links/authority';
import {
  assertMayLink,
  assertRoomFor,
  assertTaker,
  codeRefusal,
  unknownCode,
  type CodeRecord,
} from '@topoff/core/links/codes';
import type { TeamRecord } from '@topoff/core/links/records';
import type { Actor } from '@topoff/core/permissions';
import { sharedWith } from '@topoff/core/privacy';
import type { CodePreview } from '@topoff/core/schemas/link';
import type { Context } from '../../context';
import type { Repositories } from '../../store/store';
import type { UserRecord } from '../../store/users';
import { noProfile } from '../access';
import {
  athletesLinkedTo,
  byName,
  personOf,
  readStanding,
  readStandings,
  type NamedStanding,
} from './standings';

/** What a code stands for, to the person who entered it. */
export interface Offer {
  from: UserRecord;
  team: TeamRecord | undefined;
  /** Missing for a colleague's code, and until a guardian has picked a child. */
  athlete: NamedStanding | undefined;
  supervisor: Actor;
}

const EFFECTS: Partial<Record<CodeRecord['purpose'], CodePreview['effect']>> = {
  consent: 'guardian',
  guardian_to_parent: 'guardian',
  team: 'join_team',
  colleague: 'staff_team',
};

export function athleteIdFor(actor: Actor, record: CodeRecord, childId?: string) {
  const own = actor.role === 'athlete' ? actor.id : undefined;
  return record.athleteId ?? (actor.role === 'parent' ? childId : own);
}

/** Refuses a code that this person can't use, as things stand now. */
export async function readOffer(
  context: Context,
  repositories: Repositories,
  actor: Actor,
  record: CodeRecord,
  athleteId: string | undefined,
): Promise<Offer> {
  assertTaker(record.purpose, actor.role);
  const team = record.teamId ? await repositories.teams.find(record.teamId) : undefined;
  const fromId = team?.ownerId ?? record.issuerId;
  const from = fromId ? await repositories.users.find(fromId) : undefined;
  if (!from) {
    throw unknownCode();
  }
  const supervisor = record.athleteId || record.purpose === 'colleague' ? actor : from;
  if (!athleteId) {
    return { from, team, supervisor, athlete: undefined };
  }
  const athlete = await readStanding(context, repositories, athleteId);
  if (!athlete && athleteId === actor.id) {
    throw noProfile();
  }
  assertMayLink(record, { actor, from, supervisor, athlete });
  if (team) {
    assertRoomFor(athleteId, team);
  }
  return { from, team, supervisor, athlete };
}

async function childrenToPick(context: Context, parent: Actor) {
  const { store } = context;
  const linked = await readStandings(context, store, await athletesLinkedTo(store, parent.id));
  const children = [...linked.values()].filter(child => isGuardian(parent, child));
  if (children.length === 0) {
    throw codeRefusal(400, 'code_for_other_role', 'Your athlete enters that code on their phone.');
  }
  return children.sort(byName).map(personOf);
}

export async function previewOffer(
  context: Context,
  actor: Actor,
  record: CodeRecord,
): Promise<CodePreview> {
  const athleteId = athleteIdFor(actor, record);
  const offer = await readOffer(context, context.store, actor, record, athleteId);
  const { from, team, athlete, supervisor } = offer;
  return {
    effect: EFFECTS[record.purpose] ?? 'link',
    from: { displayName: from.displayName, role: from.role },
    athleteName: athlete && athleteId !== actor.id ? athlete.displayName : null,
    teamName: team?.name ?? null,
    shares: sharedWith(supervisor.role),
    needsApproval: needsApproval(actor, offer),
    children: actor.role === 'parent' && !athlete ? await childrenToPick(context, actor) : [],
  };
}

/** Staff need the yes of whoever decides for the athlete, who gives it by making or entering a code. */
export const needsApproval = (actor: Actor, { from, athlete, supervisor }: Offer) =>
  athlete !== undefined &&
  supervisor.role !== 'parent' &&
  ![actor, from].some(party => mayApprove(party, athlete));
