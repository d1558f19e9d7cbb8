import { z } from 'zod';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

function monthNumber(typed: string): string {
  const named = MONTHS.findIndex(name => name.startsWith(typed.toLowerCase()));
  return typed.length >= 3 && named >= 0 ? String(named + 1) : typed;
}

// Some write a dot after each part, as in "2. Apr. 1965".
const part = z.string().overwrite(typed => typed.replace(/[\s.]/g, ''));

/** A date typed into three labeled boxes, so that no one has to guess its order. */
export const typedDateSchema = z
  .object({ year: part, month: part, day: part })
  .refine(({ year, month, day }) => year && month && day, 'Enter the month, the day and the year.')
  .refine(({ year }) => /^[12]\d{3}$/.test(year), 'Write the whole year, with four digits.')
  .transform(
    ({ year, month, day }) =>
      `${year}-${monthNumber(month).padStart(2, '0')}-${day.padStart(2, '0')}`,
  )
  .pipe(z.iso.date("That date doesn't exist. Check the month and the day."));
export type TypedDate = z.input<typeof typedDateSchema>;

export function asTypedDate(date: string): TypedDate {
  const [year = '', month = '', day = ''] = date.split('-');
  return { year, month, day };
}
