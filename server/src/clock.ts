import { tzOffset } from '@date-fns/tz';
import { wallClockAt } from '@topoff/core/dates';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const MS_PER_DAY = 86_400_000;

export const isoAfter = (now: Date, ms: number) => new Date(now.getTime() + ms).toISOString();

export const wallClockIn = (timeZone: string, now: Date) =>
  wallClockAt(now.getTime(), tzOffset(timeZone, now));
