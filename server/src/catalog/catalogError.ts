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

/** Its message lists every problem, so that one pass through the spreadsheet fixes them all. */
export class CatalogError extends Error {
  constructor(problems: readonly Problem[]) {
    const count = problems.length === 1 ? '1 problem' : `${problems.length} problems`;
    super([`The catalogue has ${count}:`, ...[...problems].sort(byPlace).map(describe)].join('\n'));
    this.name = 'CatalogError';
  }
}
