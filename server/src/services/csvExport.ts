import { daysBetween } from '@topoff/core/dates';
import { invalidField } from '@topoff/core/refusal';
import type { NamedAthlete } from '@topoff/core/schemas/audience';
import type { ExportedFile, ExportQuery } from '@topoff/core/schemas/report';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Context } from '../context';
import { spendAttempt } from './attempts';
import { SHEETS } from './csvSheets';

const MAX_EXPORT_ROWS = 150_000;
const EXPORTS_PER_HOUR = 100;
/** Bounds the memory that one read takes, and the time for which other requests wait. */
const DAYS_PER_READ = 400;

function assertFits(rowCount: number): void {
  if (rowCount > MAX_EXPORT_ROWS) {
    const message = `An export can have at most ${MAX_EXPORT_ROWS.toLocaleString('en-US')} rows. Pick a shorter range.`;
    throw invalidField('to', 'export_too_large', message);
  }
}

const formatFor = (decimal: ExportQuery['decimal']): Options => ({
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  ...(decimal === 'comma' && {
    delimiter: ';',
    cast: { number: value => String(value).replace('.', ',') },
  }),
});

export async function exportCsv(
  context: Context,
  actorId: string,
  { name, athletes }: { name: string; athletes: readonly NamedAthlete[] },
  { from, to, kind, decimal }: ExportQuery,
): Promise<ExportedFile> {
  const dayCount = daysBetween(from, to) + 1;
  const spanOf = ({ athleteId }: NamedAthlete) => ({ athleteId, from, to });
  assertFits(
    kind === 'logs'
      ? await context.store.logs.countIn(athletes.map(spanOf))
      : athletes.length * dayCount,
  );
  await spendAttempt(context, [
    { key: `csv:${actorId}`, max: EXPORTS_PER_HOUR, minutes: 60, what: 'exports' },
  ]);
  const sheet = SHEETS[kind];
  const format = formatFor(decimal);
  // Without the byte-order mark, Excel misreads every accent.
  const parts = [stringify([['Athlete', ...sheet.headings]], { ...format, bom: true })];
  const batchSize = Math.ceil(DAYS_PER_READ / dayCount);
  for (let start = 0; start < athletes.length; start += batchSize) {
    const batch = athletes.slice(start, start + batchSize);
    const rowsById = await sheet.read(context.store, batch.map(spanOf));
    const rows = batch.flatMap(({ athleteId, displayName }) =>
      (rowsById.get(athleteId) ?? []).map(cells => [displayName, ...cells]),
    );
    parts.push(stringify(rows, format));
  }
  const words = name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return {
    name: `${['topoff', ...words, kind, from, 'to', to].join('-')}.csv`,
    mimeType: 'text/csv',
    content: parts.join(''),
  };
}
