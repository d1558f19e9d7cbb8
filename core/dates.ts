import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

// Dates are `YYYY-MM-DD` and times `HH:mm`, on the athlete's own wall clock. Both compare as text.

export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
/** Closes a range that has no end. */
export const END_OF_TIME = '9999-12-31';
/** Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** A moment on somebody's wall clock. */
export interface WallClock {
  date: string;
  /** Minutes after that date's midnight. */
  minute: number;
}

const twoDigits = (part: number) => String(part).padStart(2, '0');

/** Local noon, which no clock change moves to another date. */
export function toJsDate(date: string): Date {
  return new Date(+date.slice(0, 4), +date.slice(5, 7) - 1, +date.slice(8, 10), 12);
}

export const fromJsDate = (date: Date) => formatISO(date, { representation: 'date' });

export const shiftDate = (date: string, days: number) => fromJsDate(addDays(toJsDate(date), days));

// A date alone is read as UTC, where every day is as long as the next.
export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;

export const earlierOf = (a: string, b: string) => (a < b ? a : b);
export const laterOf = (a: string, b: string) => (a > b ? a : b);

const SHORTEST_MONTH_DAYS = 28;

/** Only the end of a month needs the calendar, which is slow. */
function dayAfter(date: string): string {
  const day = +date.slice(8, 10);
  return day < SHORTEST_MONTH_DAYS ? date.slice(0, 8) + twoDigits(day + 1) : shiftDate(date, 1);
}

/** Both ends included. */
export function datesFromTo(from: string, to: string): string[] {
  const length = Math.max(0, daysBetween(from, to) + 1);
  let date = from;
  return Array.from({ length }, (_, index) => (index === 0 ? from : (date = dayAfter(date))));
}

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date: string) => ((new Date(date).getUTCDay() + 6) % 7) + 1;

export const mondayOf = (date: string) => shiftDate(date, 1 - weekdayOf(date));

/** Whole years. A 29 February birthday falls on 1 March in other years. */
export function ageOn(birthDate: string, date: string): number {
  const years = +date.slice(0, 4) - +birthDate.slice(0, 4);
  return date.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export const toMinute = (time: string) => +time.slice(0, 2) * 60 + +time.slice(3, 5);

/** Wraps around midnight. */
export function toTime(minute: number): string {
  const ofDay = ((minute % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${twoDigits(Math.floor(ofDay / 60))}:${twoDigits(ofDay % 60)}`;
}

export function wallClockAt(epochMs: number, utcOffsetMin: number): WallClock {
  const shifted = new Date(epochMs + utcOffsetMin * MS_PER_MINUTE).toISOString();
  return { date: shifted.slice(0, 10), minute: toMinute(shifted.slice(11, 16)) };
}

export function epochMsOf({ date, minute }: WallClock, utcOffsetMin: number): number {
  return Date.parse(`${date}T00:00:00Z`) + (minute - utcOffsetMin) * MS_PER_MINUTE;
}

const WESTERNMOST_OFFSET_MIN = -12 * 60;

/** Any date before this one is over everywhere. */
export const earliestDateAt = (epochMs: number) =>
  wallClockAt(epochMs, WESTERNMOST_OFFSET_MIN).date;
