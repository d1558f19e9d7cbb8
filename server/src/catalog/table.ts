import { readFile, stat } from 'node:fs/promises';
import { CsvError, parse } from 'csv-parse/sync';

const MAX_MEGABYTES = 5;
const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN_LINES = 20;

export interface TableRow {
  line: number;
  cells: string[];
}

export interface Table {
  header: TableRow;
  rows: TableRow[];
}

/** A fault that leaves no row of the file readable. */
export class TableError extends Error {
  readonly line?: number;

  constructor(message: string, line?: number) {
    super(message);
    this.line = line;
  }
}

function cannotOpen(error: NodeJS.ErrnoException): never {
  throw new TableError(error.code === 'ENOENT' ? `no such file at ${error.path}` : error.message);
}

async function readText(path: string): Promise<string> {
  const { size } = await stat(path).catch(cannotOpen);
  if (size > MAX_MEGABYTES * 1024 * 1024) {
    throw new TableError(`the file is over the limit of ${MAX_MEGABYTES} MB`);
  }
  const bytes = await readFile(path).catch(cannotOpen);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new TableError('the file is not UTF-8 text. Save it as "CSV UTF-8"');
  }
}

const columnName = (heading: string) =>
  heading
    .replaceAll('"', '')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

/** The header is the line that names the most columns, which also settles the delimiter. */
function findHeader(text: string, columns: readonly string[]) {
  let best = { line: 1, delimiter: ',', missing: columns };
  for (const [index, line] of text.split('\n', HEADER_WITHIN_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map(columnName);
      const missing = columns.filter(column => !names.includes(column));
      if (missing.length < best.missing.length) best = { line: index + 1, delimiter, missing };
    }
  }
  if (best.missing.length === columns.length) {
    throw new TableError(
      `no header row. It needs these columns, between commas, semicolons or tabs: ${columns.join(', ')}`,
    );
  }
  if (best.missing.length > 0) {
    throw new TableError(`the header lacks ${best.missing.join(', ')}`, best.line);
  }
  return best;
}

function parseRows(text: string, delimiter: string, fromLine: number): TableRow[] {
  const rows: TableRow[] = [];
  try {
    parse(text, {
      delimiter,
      from_line: fromLine,
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      on_record: (record, { lines }) => {
        const breaksInCells = record.join('').split('\n').length - 1;
        const cells = record.map(cell =>
          cell
            .normalize()
            .replace(/[\s\p{Cc}]+/gu, ' ')
            .trim(),
        );
        if (cells.some(Boolean)) rows.push({ line: lines - breaksInCells, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new TableError(error.message, (rows.at(-1)?.line ?? 0) + 1);
  }
  return rows;
}

/** Reads a CSV file as a spreadsheet saves it. Header cells come back as column names. */
export async function readTable(path: string, columns: readonly string[]): Promise<Table> {
  const text = await readText(path);
  const { line, delimiter } = findHeader(text, columns);
  const [first, ...rows] = parseRows(text, delimiter, line);
  const names = first?.cells.map(columnName) ?? [];
  const repeated = columns.filter(column => names.indexOf(column) !== names.lastIndexOf(column));
  if (repeated.length > 0) throw new TableError(`the header repeats ${repeated.join(', ')}`, line);
  if (rows.length === 0) throw new TableError('there are no rows under the header', line);
  return { header: { line, cells: names }, rows };
}
