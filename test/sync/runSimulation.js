// Usage: runSimulation.js [FIRST_SEED] [LAST_SEED]. Runs the fault simulation without Jest's sandbox.
import { runRandomScenarios } from './support/memorySimulation';

const RUNS_PER_SEED = 200;

async function runSeeds(firstSeed = 1, lastSeed = firstSeed) {
  let passedCount = 0;
  for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
    await runRandomScenarios({ seed, runCount: RUNS_PER_SEED });
    passedCount += RUNS_PER_SEED;
    console.log(`Seed ${seed} passed (${passedCount} scenarios in total)`);
  }
}

runSeeds(...process.argv.slice(2).map(Number));
