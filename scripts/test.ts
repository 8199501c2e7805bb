// `npm test`: runs the checks side by side, and prints each one's output when it ends.
import { Argument, program } from 'commander';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { CHECKS, EVERYDAY, FULL, type CheckName } from './lib/checks';
import { ROOT, run } from './lib/run.js';

const LOGS = join(ROOT, '.cache', 'checks');
/** Most checks keep about two cores busy. */
const CONCURRENCY = Math.max(2, Math.floor(availableParallelism() / 2));

program
  .name('npm test --')
  .addArgument(new Argument('[checks...]').choices(Object.keys(CHECKS)))
  .option('--full', 'add the second database, the second screen size, packaging and the phone builds')
  .parse();
const { full = false } = program.opts<{ full?: boolean }>();
const named = program.processedArgs[0] as CheckName[];

async function runCheck(name: CheckName): Promise<string> {
  const path = join(LOGS, `${name}.log`);
  const log = openSync(path, 'w');
  const started = Date.now();
  console.log(`Started ${name}`);
  const outcome = await CHECKS[name]({
    full,
    tool: (line, env) => run(line.split(' '), { env, stdio: ['ignore', log, log] }),
  }).then(
    (skipped) => skipped ?? 'passed',
    (error) => {
      process.exitCode = 1;
      return `FAILED: ${error.message}`;
    },
  );
  closeSync(log);
  console.log(`\n=== ${name} ===\n${readFileSync(path, 'utf8')}`);
  return `${name.padEnd(10)} ${String(Math.round((Date.now() - started) / 1000)).padStart(4)} s  ${outcome}`;
}

mkdirSync(LOGS, { recursive: true });
const results = await pLimit(CONCURRENCY).map(named.length > 0 ? named : full ? FULL : EVERYDAY, runCheck);
console.log(`\n${results.join('\n')}`);
