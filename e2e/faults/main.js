import { parseArgs } from 'node:util';
import { runFaultScenario } from './scenario.js';

const FULL_SIZE = { buyerCount: 2000, seatCount: 500, waveCount: 7 };
const MAX_PRINTED_VIOLATIONS = 10;

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '20' },
    'first-seed': { type: 'string', default: '1' },
  },
});
const [seedCount, firstSeed] = [values.seeds, values['first-seed']].map(Number);
if (![seedCount, firstSeed].every((number) => Number.isInteger(number) && number > 0)) {
  console.error('--seeds and --first-seed must be positive integers');
  process.exit(1);
}

let passedCount = 0;
for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
  const startMs = performance.now();
  const { violations, counts } = await runFaultScenario({ ...FULL_SIZE, seed });
  const seconds = Math.round((performance.now() - startMs) / 1000);
  const verdict = violations.length === 0 ? 'passed' : `${violations.length} violations`;
  console.log(`Seed ${seed}: ${verdict} in ${seconds} s ${JSON.stringify(counts)}`);
  for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS))
    console.log(`  ${violation}`);
  if (violations.length === 0) passedCount += 1;
}
console.log(`${passedCount} of ${seedCount} seeds passed`);
process.exit(passedCount === seedCount ? 0 : 1);
