import { z } from 'zod';

export interface Range {
  min: number;
  max: number;
}

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,80}$/, 'An id has 1 to 80 letters, digits, hyphens or underscores.');

export const dateSchema = z.iso
  .date('Use a real date, written as YYYY-MM-DD.')
  .refine(date => date >= '1900' && date < '2200', 'Use a date between 1900 and 2199.');

export const timeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time from 00:00 to 23:59, written as HH:mm.');

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Use a real date and time, like 2027-06-09T16:00:00Z.' })
  .refine(instant => instant >= '2000' && instant < '2200', 'Use a time between 2000 and 2199.');

/** 1 is Monday and 7 is Sunday. */
export const weekdaySchema = z.int().min(1).max(7);
export const weekdaysSchema = z.array(weekdaySchema).min(1, 'Pick at least one day.').max(7);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .check(z.email('Enter an email address, like sam@example.com.'));

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\x00-\x08\x0e-\x1f\ud800-\udfff]/u;

export const optionalText = (label: string, max: number) =>
  z
    .string()
    .trim()
    .max(max, `${label} can have at most ${max} characters.`)
    .refine(typed => !UNSTORABLE.test(typed), `${label} has a character that can't be saved.`);

export const text = (label: string, max: number) =>
  optionalText(label, max).min(1, `${label} can't be empty.`);

export function numberIn(label: string, { min, max }: Range, unit = '') {
  const message = `${label} must be from ${min} to ${max}${unit && ` ${unit}`}.`;
  return z.number(message).min(min, message).max(max, message);
}

export const wholeNumberIn = (label: string, range: Range, unit?: string) =>
  numberIn(label, range, unit).int(`${label} must be a whole number.`);

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });

/** Fields of a write that may have waited in a phone's outbox. */
export const queuedFields = {
  /** The athlete's date when the write was made, by which it is judged. Today if left out. */
  madeOn: dateSchema.optional(),
  /** Names an edit, so that a repeat of it is recognized and cannot undo a later one. */
  editId: idSchema.optional(),
};
