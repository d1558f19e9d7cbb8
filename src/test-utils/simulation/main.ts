import cluster from 'node:cluster';
import { availableParallelism } from 'node:os';
import { simulate } from './simulate';

const [schedules = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
const share = Math.ceil(schedules / availableParallelism());

if (![schedules, firstSeed].every(number => Number.isInteger(number) && number > 0)) {
  console.error('Usage: npm run simulate -- [schedules] [first seed]');
  process.exitCode = 1;
} else if (cluster.worker) {
  const { worker } = cluster;
  const from = firstSeed + (worker.id - 1) * share;
  const count = Math.min(share, firstSeed + schedules - from);
  void simulate(count, from).then(tally => {
    console.log(`Seeds ${from} to ${from + count - 1} passed: ${JSON.stringify(tally)}`);
    worker.disconnect();
  });
} else {
  for (let dealt = 0; dealt < schedules; dealt += share) {
    cluster.fork().on('exit', code => (process.exitCode ||= code ?? 1));
  }
}
