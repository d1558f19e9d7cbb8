import { Readable } from 'node:stream';
import { daysBetween, earlierOf, shiftDate } from '@topoff/core/dates';
import type { Actor } from '@topoff/core/permissions';
import { invalidField } from '@topoff/core/refusal';
import type { NamedAthlete } from '@topoff/core/schemas/audience';
import type { DateRange } from '@topoff/core/schemas/day';
import type { ExportedFile, ExportQuery } from '@topoff/core/schemas/report';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Context } from '../../context';
import { allowedAmong } from '../access';
import { spendAttempt } from '../attempts';
import { SHEETS } from './csvSheets';

const MAX_EXPORT_ROWS = 150_000;
const EXPORTS_PER_HOUR = 100;
/** So that PostgreSQL reads one part while another is being turned into rows. */
const READS_AT_ONCE = 4;

function assertFits(rowCount: number): void {
  if (rowCount > MAX_EXPORT_ROWS) {
    const message = `An export can have at most ${MAX_EXPORT_ROWS.toLocaleString('en-US')} rows. Pick a shorter range.`;
    throw invalidField('to', 'export_too_large', message);
  }
}

const dayCountOf = ({ from, to }: DateRange) => daysBetween(from, to) + 1;

const spansOf = (athletes: readonly NamedAthlete[], { from, to }: DateRange) =>
  athletes.map(({ athleteId }) => ({ athleteId, from, to }));

const formatFor = (decimal: ExportQuery['decimal']): Options => ({
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  ...(decimal === 'comma' && {
    delimiter: ';',
    cast: { number: value => String(value).replace('.', ',') },
  }),
});

/** In the file's order: a few athletes over the whole range, or one over a part of it. */
function* readsFor(athletes: readonly NamedAthlete[], range: DateRange, daysPerRead: number) {
  const perRead = Math.ceil(daysPerRead / dayCountOf(range));
  for (let start = 0; start < athletes.length; start += perRead) {
    for (let { from } = range; from <= range.to; from = shiftDate(from, daysPerRead)) {
      const last = shiftDate(from, daysPerRead - 1);
      yield {
        batch: athletes.slice(start, start + perRead),
        from,
        to: earlierOf(last, range.to),
      };
    }
  }
}

async function* csvParts(
  context: Context,
  actor: Actor,
  athletes: readonly NamedAthlete[],
  query: ExportQuery,
) {
  const sheet = SHEETS[query.kind];
  const format = formatFor(query.decimal);
  async function readPart({ batch, ...range }: DateRange & { batch: NamedAthlete[] }) {
    const rowsById = await sheet.read(context.store, spansOf(batch, range));
    return batch.map(athlete => ({ ...athlete, rows: rowsById.get(athlete.athleteId) ?? [] }));
  }
  // Without the byte-order mark, Excel misreads every accent.
  yield stringify([['Athlete', ...sheet.headings]], { ...format, bom: true });
  const reads = [...readsFor(athletes, query, sheet.daysPerRead)];
  while (reads.length > 0) {
    const parts = await Promise.all(reads.splice(0, READS_AT_ONCE).map(readPart));
    // The reader sets the pace, so a download can outlast a link.
    const linked = await allowedAmong(context, actor, 'viewAthlete', parts.flat());
    yield stringify(
      linked.flatMap(({ displayName, rows }) => rows.map(cells => [displayName, ...cells])),
      format,
    );
  }
}

/** A failure partway leaves JSON that doesn't parse, so nobody is handed half a file. */
async function* fileJson(details: Omit<ExportedFile, 'content'>, content: AsyncIterable<string>) {
  yield `${JSON.stringify(details).slice(0, -1)},"content":"`;
  for await (const part of content) {
    yield JSON.stringify(part).slice(1, -1);
  }
  yield '"}';
}

/** Resolves to an `ExportedFile` as JSON, which is read from the store as it is sent. */
export async function exportCsv(
  context: Context,
  actor: Actor,
  { name, athletes }: { name: string; athletes: readonly NamedAthlete[] },
  query: ExportQuery,
): Promise<Readable> {
  const { from, to, kind } = query;
  assertFits(
    kind === 'logs'
      ? await context.store.logs.countIn(spansOf(athletes, query))
      : athletes.length * dayCountOf(query),
  );
  await spendAttempt(context, [
    { key: `csv:${actor.id}`, max: EXPORTS_PER_HOUR, minutes: 60, what: 'exports' },
  ]);
  const words = name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const details = {
    name: `${['topoff', ...words, kind, from, 'to', to].join('-')}.csv`,
    mimeType: 'text/csv',
  };
  const json = fileJson(details, csvParts(context, actor, athletes, query));
  return Readable.from(json, { objectMode: false });
}
