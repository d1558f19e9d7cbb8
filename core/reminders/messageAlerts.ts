import { z } from 'zod';
import { MS_PER_MINUTE } from '../dates';
import type { Inbox, MessageText } from '../schemas/message';

/**
 * A phone's note that it has shown a message, or has set a trigger to. A scheduled message comes
 * both ahead of time and as a push, and these notes keep it from showing twice.
 */
export const messageAlertSchema = z.object({
  id: z.string(),
  by: z.enum(['push', 'trigger']),
  /** The server knows that it was shown. */
  confirmed: z.boolean(),
});
export type MessageAlert = z.infer<typeof messageAlertSchema>;

interface Known extends Pick<Inbox, 'upcoming'> {
  items: readonly MessageText[];
}

/** Any closer to its time, a trigger might not get set, so the push shows it. */
const MIN_LEAD_MS = 5000;
/** How late Android may run an inexact alarm. */
const LATE_MS = 60 * MS_PER_MINUTE;
const PUSHES_REMEMBERED = 50;

const idsOf = (some: readonly { id: string }[]) => new Set(some.map(({ id }) => id));
const alertsBy = (by: MessageAlert['by'], alerts: readonly MessageAlert[]) =>
  alerts.filter(alert => alert.by === by);

/** The messages to hold triggers for. One that was canceled, or whose link ended, is in neither list. */
export function messagesToTrigger(
  { items, upcoming }: Known,
  alerts: readonly MessageAlert[],
  now: number,
): MessageText[] {
  const noted = idsOf(alerts);
  const set = idsOf(alertsBy('trigger', alerts));
  return [...items, ...upcoming].filter(message => {
    const aheadMs = Date.parse(message.sendAt) - now;
    return set.has(message.id)
      ? aheadMs > -LATE_MS
      : aheadMs > MIN_LEAD_MS && !noted.has(message.id) && upcoming.includes(message);
  });
}

/** The notes once `triggered` are the phone's triggers. One that has fired is kept until confirmed. */
export function withTriggers(
  alerts: readonly MessageAlert[],
  triggered: readonly MessageText[],
  { items, upcoming }: Known,
): MessageAlert[] {
  const [noted, held, known] = [idsOf(alerts), idsOf(triggered), idsOf([...items, ...upcoming])];
  return [
    ...alerts.filter(
      ({ id, by, confirmed }) => by === 'push' || held.has(id) || (known.has(id) && !confirmed),
    ),
    ...triggered
      .filter(({ id }) => !noted.has(id))
      .map(({ id }): MessageAlert => ({ id, by: 'trigger', confirmed: false })),
  ];
}

export const withPush = (alerts: readonly MessageAlert[], id: string): MessageAlert[] => [
  ...alertsBy('trigger', alerts),
  ...alertsBy('push', alerts).slice(1 - PUSHES_REMEMBERED),
  { id, by: 'push', confirmed: false },
];

/** Those that were shown and that the server has yet to hear of. A trigger has fired once its message is in the inbox. */
export function idsToConfirm(alerts: readonly MessageAlert[], inbox: Known['items']): string[] {
  const sent = idsOf(inbox);
  return alerts.flatMap(({ id, by, confirmed }) =>
    !confirmed && (by === 'push' || sent.has(id)) ? id : [],
  );
}

export const withConfirmed = (alerts: readonly MessageAlert[], ids: readonly string[]) =>
  alerts.map(alert => (ids.includes(alert.id) ? { ...alert, confirmed: true } : alert));
