import { messageAlertSchema, type MessageAlert } from '@topoff/core/reminders/messageAlerts';
import type { JsonStore } from './jsonStore';

// In the cache, so that signing out removes them along with the triggers that they stand for.
const KEY = 'message-alerts';

export const readMessageAlerts = async (cache: JsonStore) =>
  (await cache.read(KEY, messageAlertSchema.array())) ?? [];

export const saveMessageAlerts = (cache: JsonStore, alerts: MessageAlert[]) =>
  cache.write({ [KEY]: alerts });
