import { runRandomScenarios } from '../../test/sync/support/memorySimulation';

const TIMEOUT_MS = 600_000;

test(
  'loses no edit and counts each payment once in 200 random fault scenarios',
  async () => {
    await expect(runRandomScenarios({ seed: 1, runCount: 200 })).resolves.toBeUndefined();
  },
  TIMEOUT_MS,
);
