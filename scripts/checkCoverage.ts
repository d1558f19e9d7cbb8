import { createCoverageMap } from 'istanbul-lib-coverage';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const REQUIRED_PCT = 80;
const FILES_LISTED = 15;

// Jest's report lists every source file, so one that no test loads still counts.
const reports = [
  'coverage/jest/coverage-final.json',
  ...readdirSync('coverage/browser').map(name => `coverage/browser/${name}`),
];
const coverage = createCoverageMap();
for (const report of reports) coverage.merge(JSON.parse(readFileSync(report, 'utf8')));

const { pct, covered, total } = coverage.getCoverageSummary().lines;
console.log(`Jest and Chromium ran ${covered} of ${total} lines (${pct}%).`);

if (!(pct >= REQUIRED_PCT)) {
  console.error(`${REQUIRED_PCT}% is required. These files have the most lines that never ran:`);
  const gaps = coverage.files().map(file => ({
    file: path.relative('.', file),
    lines: coverage.fileCoverageFor(file).getUncoveredLines().length,
  }));
  console.table(gaps.sort((a, b) => b.lines - a.lines).slice(0, FILES_LISTED));
  process.exitCode = 1;
}
