const MAX_LISTED = 50;

export interface Problem {
  file: string;
  /** Absent when the whole file is at fault. */
  line?: number;
  cause: string;
}

const describe = ({ file, line, cause }: Problem) =>
  line === undefined ? `${file}: ${cause}` : `${file} line ${line}: ${cause}`;

const byPlace = (a: Problem, b: Problem) =>
  a.file.localeCompare(b.file) || (a.line ?? 0) - (b.line ?? 0);

/** Its message lists the problems together, so that one pass through the spreadsheet fixes them. */
export class CatalogError extends Error {
  constructor(problems: readonly Problem[]) {
    const count = problems.length === 1 ? '1 problem' : `${problems.length} problems`;
    const listed = [...problems].sort(byPlace).slice(0, MAX_LISTED).map(describe);
    const rest = problems.length > MAX_LISTED ? [`and ${problems.length - MAX_LISTED} more`] : [];
    super([`The catalog has ${count}:`, ...listed, ...rest].join('\n'));
    this.name = 'CatalogError';
  }
}
