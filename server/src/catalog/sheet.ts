import { join } from 'node:path';
import type { z } from 'zod';
import type { Problem } from './catalogError';
import { readTable, TableError, type TableRow } from './table';

type RowSchema<Row> = z.ZodType<Row> & { shape: object };

export interface Sheet<Row> {
  file: string;
  rows: (Row & { line: number })[];
  /** Bad rows are here too, so that one mistake is not reported again by each row that uses it. */
  lineOfId: Map<string, number>;
  problems: Problem[];
}

const widthOf = (row: TableRow) => row.cells.map(Boolean).lastIndexOf(true) + 1;

/** Reads one seed file into checked rows, and collects what is wrong with the others. */
export async function readSheet<Row>(
  folder: string,
  file: string,
  schema: RowSchema<Row>,
): Promise<Sheet<Row>> {
  const sheet: Sheet<Row> = { file, rows: [], lineOfId: new Map(), problems: [] };
  const report = (cause: string, line?: number) => sheet.problems.push({ file, line, cause });

  function addRow(row: TableRow, header: TableRow) {
    const { line, cells } = row;
    // Even an empty extra cell counts: a stray comma may have pushed an allergen out of its column.
    if (cells.length > header.cells.length || widthOf(row) > widthOf(header)) {
      report('the row has more cells than the header. Put quotes around text with a comma', line);
      return;
    }
    const record = Object.fromEntries(header.cells.map((name, at) => [name, cells[at] ?? '']));
    const id = record.id?.toLowerCase() ?? '';
    const firstLine = sheet.lineOfId.get(id);
    if (firstLine) report(`id: "${id}" is already used on line ${firstLine}`, line);
    else if (id) sheet.lineOfId.set(id, line);

    const result = schema.safeParse(record);
    if (result.success) sheet.rows.push({ ...result.data, line });
    for (const { path, message } of result.error?.issues ?? []) {
      report(path.length > 0 ? `${String(path[0])}: ${message}` : message, line);
    }
  }

  try {
    const { header, rows } = await readTable(join(folder, file), Object.keys(schema.shape));
    for (const row of rows) addRow(row, header);
  } catch (error) {
    if (!(error instanceof TableError)) throw error;
    report(error.message, error.line);
  }
  return sheet;
}
