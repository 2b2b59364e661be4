import fc from 'fast-check';

import { scenarioArbitrary } from './support/commands';
import { createEmulatorBackend, disconnectClients } from './support/emulatorBackend';
import { runScenario } from './support/simulation';

afterAll(disconnectClients);

test.each([1, 2, 3])('loses no edit and counts each payment once on Firestore with seed %i', async (seed) => {
  const [{ commands }] = fc.sample(
    scenarioArbitrary.filter((scenario) => scenario.commands.length >= 30),
    { seed, numRuns: 1 },
  );

  await runScenario(await createEmulatorBackend(), { commands, latenciesMs: [0] });
});
