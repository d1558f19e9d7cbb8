import { datesFromTo, fromJsDate, mondayOf, shiftDate, toJsDate } from '@topoff/core/dates';
import type { DateRange } from '@topoff/core/schemas/day';
import { endOfMonth } from 'date-fns/endOfMonth';

export const monthOf = (date: string): DateRange => ({
  from: `${date.slice(0, 7)}-01`,
  to: fromJsDate(endOfMonth(toJsDate(date))),
});

/** The whole weeks that cover a range, each from Monday to Sunday. */
export const weeksOf = ({ from, to }: DateRange): string[][] =>
  datesFromTo(mondayOf(from), to)
    .filter((_, index) => index % 7 === 0)
    .map(monday => datesFromTo(monday, shiftDate(monday, 6)));
