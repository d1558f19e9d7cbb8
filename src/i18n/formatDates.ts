import {
  daysBetween,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  toJsDate,
  toMinute,
  toTime,
  WEEKDAYS,
} from '@topoff/core/dates';
import { format } from 'date-fns/format';
import type { units } from './en/units';
import { t } from './i18n';

type DateStyle = keyof typeof units.datePatterns;

const WEEKDAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export function formatDate(date: string, style: DateStyle = 'short'): string {
  return format(toJsDate(date), t(`units.datePatterns.${style}`));
}

/** "Today", "Tomorrow" or "Yesterday", and otherwise the date. */
export function formatDay(date: string, today: string, style: DateStyle = 'short'): string {
  const name = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, date) + 1];
  return name ? t(`common.${name}`) : formatDate(date, style);
}

export function formatDateRange(from: string, to: string): string {
  return t('units.range', { from: formatDate(from, 'monthDay'), to: formatDate(to, 'monthDay') });
}

/** 1 is Monday and 7 is Sunday. */
export function formatWeekday(weekday: number, style: 'long' | 'short' = 'long'): string {
  const day = WEEKDAY_KEYS[weekday - 1];
  if (!day) throw new RangeError(`${weekday} is not a weekday from 1 to 7.`);
  return t(style === 'long' ? `common.weekdays.${day}` : `common.weekdaysShort.${day}`);
}

/** "Every day", "Mon–Fri" or "Tue, Thu". */
export function formatWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === WEEKDAYS.length) return t('units.everyDay');
  const name = (weekday: number) => formatWeekday(weekday, 'short');
  const [first, last] = [Math.min(...weekdays), Math.max(...weekdays)];
  return weekdays.length > 2 && weekdays.length === last - first + 1
    ? t('units.range', { from: name(first), to: name(last) })
    : weekdays.map(name).join(', ');
}

let hourCycle: 12 | 24 = 24;

/** An entry point passes on the phone's own setting. */
export function setHourCycle(hours: typeof hourCycle) {
  hourCycle = hours;
}

/** Takes `HH:mm` or minutes after midnight. */
export function formatTime(time: string | number): string {
  const clock = toTime(typeof time === 'string' ? toMinute(time) : time);
  if (hourCycle === 24) return clock;
  const hour = Number(clock.slice(0, 2));
  return t(hour < 12 ? 'units.am' : 'units.pm', { time: `${hour % 12 || 12}${clock.slice(2)}` });
}

export function formatTimeRange(start: string, durationMin: number): string {
  return t('units.range', {
    from: formatTime(start),
    to: formatTime(toMinute(start) + durationMin),
  });
}

export function formatDuration(durationMin: number): string {
  const whole = Math.round(durationMin);
  const hours = Math.floor(whole / 60);
  const minutes = whole % 60;
  if (hours === 0) return t('units.minutes', { minutes });
  return minutes === 0
    ? t('units.hours', { hours })
    : t('units.hoursAndMinutes', { hours, minutes });
}

/** `instant` is an ISO timestamp or, like `now`, milliseconds since the epoch. */
export function formatAgo(instant: string | number, now: number): string {
  const minutes = Math.floor((now - new Date(instant).getTime()) / MS_PER_MINUTE);
  if (minutes < 1) return t('units.justNow');
  if (minutes < 60) return t('units.minutesAgo', { count: minutes });
  if (minutes < MINUTES_PER_DAY) return t('units.hoursAgo', { count: Math.floor(minutes / 60) });
  return t('units.daysAgo', { count: Math.floor(minutes / MINUTES_PER_DAY) });
}
