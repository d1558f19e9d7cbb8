import { z } from 'zod';
import { MS_PER_MINUTE } from '../dates';
import type { Inbox, MessageText } from '../schemas/message';

/**
 * A phone's note of how far it has come with a message. A scheduled message comes both ahead of
 * time and as a push, and these notes keep it from showing twice.
 */
export const messageAlertSchema = z.object({
  id: z.string(),
  /** Its trigger is set, the phone has shown it, or the server knows so too. */
  stage: z.enum(['set', 'shown', 'confirmed']),
});
export type MessageAlert = z.infer<typeof messageAlertSchema>;
type Stage = MessageAlert['stage'];

interface Known extends Pick<Inbox, 'upcoming'> {
  items: readonly MessageText[];
}

/** Any closer to its time, a trigger might not get set, so the push shows it. */
const MIN_LEAD_MS = 5000;
/** How late Android may run an inexact alarm. */
const LATE_MS = 60 * MS_PER_MINUTE;
/** What the reminders leave of the system's 50. */
const MAX_TRIGGERS = 10;
const SHOWN_REMEMBERED = 50;

export const idsAt = (stage: Stage, alerts: readonly MessageAlert[]) =>
  alerts.flatMap(alert => (alert.stage === stage ? alert.id : []));

/** The messages to hold triggers for. One that was canceled, or whose link ended, is in neither list. */
export function messagesToTrigger(
  { items, upcoming }: Known,
  alerts: readonly MessageAlert[],
  now: number,
): MessageText[] {
  const isWanted = (message: MessageText) => {
    const stage = alerts.find(({ id }) => id === message.id)?.stage;
    const aheadMs = Date.parse(message.sendAt) - now;
    return stage
      ? stage === 'set' && aheadMs > -LATE_MS
      : aheadMs > MIN_LEAD_MS && upcoming.includes(message);
  };
  return [...items, ...upcoming].filter(isWanted).slice(0, MAX_TRIGGERS);
}

/** A trigger has fired when its time has come and the system no longer holds it. */
export function firedIds(
  { items, upcoming }: Known,
  alerts: readonly MessageAlert[],
  pendingIds: readonly string[],
  now: number,
): string[] {
  const gone = idsAt('set', alerts).filter(id => !pendingIds.includes(id));
  return [...items, ...upcoming].flatMap(({ id, sendAt }) =>
    gone.includes(id) && Date.parse(sendAt) <= now ? id : [],
  );
}

/** The notes once `triggered` are the phone's only triggers. */
export const withTriggers = (
  alerts: readonly MessageAlert[],
  triggered: readonly MessageText[],
): MessageAlert[] => [
  ...alerts.filter(({ stage }) => stage !== 'set').slice(-SHOWN_REMEMBERED),
  ...triggered.map(({ id }): MessageAlert => ({ id, stage: 'set' })),
];

export const movedTo = (
  stage: Stage,
  alerts: readonly MessageAlert[],
  ids: readonly string[],
): MessageAlert[] => [
  ...alerts.filter(({ id }) => !ids.includes(id)),
  ...ids.map(id => ({ id, stage })),
];
