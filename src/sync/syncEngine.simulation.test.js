import fc from 'fast-check';

import { createMemoryDatabase } from '../../test/support/memoryDatabase';
import { createMemoryServer } from '../../test/support/memoryServer';
import { scenarioArbitrary } from '../../test/sync/support/commands';
import { runScenario } from '../../test/sync/support/simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 3000;
const START_TIME = Date.UTC(2027, 0, 15);

/** A simulated millisecond is a server minute, so the listeners' overlap cannot hide a wrong cursor. */
const SERVER_CLOCK_RATE = 60_000;

function createMemoryBackend() {
  jest.useFakeTimers({ now: START_TIME });
  const clock = { now: () => START_TIME + (Date.now() - START_TIME) * SERVER_CLOCK_RATE };
  const server = createMemoryServer({ clock });
  const memberIds = ['alex', 'sam'];
  server.setHousehold('household', { memberIds });

  return {
    householdId: 'household',
    memberIds,
    advanceTime: jest.advanceTimersByTimeAsync,
    connectDatabase: (userId, network) => createMemoryDatabase({ server, network, getUserId: () => userId }),
  };
}

afterEach(() => jest.useRealTimers());

test(
  `loses no edit and counts each payment once in ${RUN_COUNT} random fault scenarios`,
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
      runScenario(createMemoryBackend(), scenario),
    );

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
