import { tzOffset } from '@date-fns/tz';
import { MS_PER_MINUTE, wallClockAt, type WallClock } from '@topoff/core/dates';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const isoAfter = (now: Date, ms: number) => new Date(now.getTime() + ms).toISOString();

const lastReadings = new Map<
  string,
  { minute: number; offset: number; wallClock: Readonly<WallClock> }
>();

/** Intl is slow and nearly every request asks, so an answer is kept for its minute. */
function readingIn(timeZone: string, now: Date) {
  const zone = timeZone.toLowerCase();
  const minute = Math.floor(now.getTime() / MS_PER_MINUTE);
  let last = lastReadings.get(zone);
  if (last?.minute !== minute) {
    const offset = tzOffset(zone, now);
    last = { minute, offset, wallClock: wallClockAt(now.getTime(), offset) };
    lastReadings.set(zone, last);
  }
  return last;
}

/** In minutes. */
export const utcOffsetIn = (timeZone: string, now: Date) => readingIn(timeZone, now).offset;

export const wallClockIn = (timeZone: string, now: Date) => readingIn(timeZone, now).wallClock;
