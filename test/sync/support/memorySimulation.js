import fc from 'fast-check';

import { createMemoryDatabase } from '../../support/memoryDatabase';
import { createMemoryServer } from '../../support/memoryServer';
import { scenarioArbitrary } from './commands';
import { runScenario } from './simulation';
import { installVirtualTimers } from './virtualTimers';

const START_TIME = Date.UTC(2027, 0, 15);

/** A simulated millisecond is a server minute, so the listeners' overlap cannot hide a wrong cursor. */
const SERVER_CLOCK_RATE = 60_000;

function createMemoryBackend(timers) {
  const serverClock = { now: () => START_TIME + timers.getElapsedMs() * SERVER_CLOCK_RATE };
  const server = createMemoryServer({ clock: serverClock });
  const memberIds = ['alex', 'sam'];
  server.setHousehold('household', { memberIds });

  return {
    householdId: 'household',
    memberIds,
    clock: { now: () => START_TIME + timers.getElapsedMs() },
    advanceTime: timers.advanceTime,
    connectDatabase: (userId, network) => createMemoryDatabase({ server, network, getUserId: () => userId }),
  };
}

async function runScenarioInMemory(scenario) {
  const timers = installVirtualTimers();
  try {
    await runScenario(createMemoryBackend(timers), scenario);
  } finally {
    timers.uninstall();
  }
}

/** Runs the first `runCount` scenarios of `seed`. Rejects with the first one that violates an invariant. */
export function runRandomScenarios({ seed, runCount }) {
  return fc.assert(fc.asyncProperty(scenarioArbitrary, runScenarioInMemory), {
    seed,
    numRuns: runCount,
    endOnFailure: true,
    includeErrorInReport: true,
  });
}
