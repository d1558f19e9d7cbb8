import { tzOffset } from '@date-fns/tz';
import { MS_PER_MINUTE, wallClockAt } from '@topoff/core/dates';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const isoAfter = (now: Date, ms: number) => new Date(now.getTime() + ms).toISOString();

const lastOffsets = new Map<string, { minute: number; offset: number }>();

/** In minutes. Intl is slow and nearly every request asks, so an answer is kept for its minute. */
export function utcOffsetIn(timeZone: string, now: Date): number {
  const zone = timeZone.toLowerCase();
  const minute = Math.floor(now.getTime() / MS_PER_MINUTE);
  let last = lastOffsets.get(zone);
  if (last?.minute !== minute) {
    last = { minute, offset: tzOffset(zone, now) };
    lastOffsets.set(zone, last);
  }
  return last.offset;
}

export const wallClockIn = (timeZone: string, now: Date) =>
  wallClockAt(now.getTime(), utcOffsetIn(timeZone, now));
