import { datesFromTo } from '@topoff/core/dates';
import { NO_INTAKE } from '@topoff/core/progress/intake';
import { summaryFromSums } from '@topoff/core/progress/summary';
import type { DaySummary } from '@topoff/core/schemas/day';
import type { Span } from '../../store/days';
import type { DayTotals, JournalSpan } from '../../store/journals';
import type { Repositories } from '../../store/store';

function summariesOf({ bases, days }: JournalSpan<DayTotals>, { from, to }: Span): DaySummary[] {
  const byDate = new Map(days.map(day => [day.date, day]));
  return datesFromTo(from, to).map(date => {
    const day = byDate.get(date);
    return summaryFromSums(bases, day ?? { date, workouts: [] }, day?.intake ?? NO_INTAKE);
  });
}

/** Every date of each span, by athlete, from one query. Give an athlete one span. */
export async function summarize(
  store: Repositories,
  spans: readonly Span[],
): Promise<Map<string, DaySummary[]>> {
  const journals = new Map(
    (await store.journals.totals(spans)).map(journal => [journal.athleteId, journal]),
  );
  return new Map(
    spans.flatMap(span => {
      const journal = journals.get(span.athleteId);
      return journal ? [[span.athleteId, summariesOf(journal, span)]] : [];
    }),
  );
}
