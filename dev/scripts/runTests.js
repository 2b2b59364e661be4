// Usage: runTests.js SUITE[,SUITE...] [arguments for Jest or Playwright]
import { runWithSharedBackend } from '../backend/backend';
import { EMULATOR_CLIENT_ENV } from '../backend/clientEnvironment';
import { findChromium } from '../tools/prerequisites';
import { runCommand, runScript } from '../tools/processes';
import { updateWebExport } from '../tools/webExport';

// One zone on each side of UTC: a date parsed or printed as UTC is off by a day in one of them.
const TIME_ZONES = ['America/Los_Angeles', 'Asia/Tokyo'];

// Rendering allocates many short-lived objects; a larger young generation halves the time spent collecting.
const RENDERING_ENV = { NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=128` };

const STEPS_BY_SUITE = {
  unit: [{ runner: 'jest', options: ['--selectProjects', 'unit', 'ios', 'android'], env: RENDERING_ENV }],
  timezone: TIME_ZONES.map((timeZone) => ({
    runner: 'jest',
    options: ['--selectProjects', 'timezone'],
    env: { TZ: timeZone },
  })),
  emulator: [{ runner: 'jest', options: ['--selectProjects', 'emulator'], needsBackend: true }],
  e2e: [{ runner: 'playwright', options: ['--project', 'journeys'], needsBackend: true }],
  households: [{ runner: 'playwright', options: ['--project', 'households'], needsBackend: true }],
  screenshots: [{ runner: 'playwright', options: ['--project', 'screenshots*'], needsBackend: true }],
};

const [suiteList, ...runnerArgs] = process.argv.slice(2);

async function runSteps(steps, signal) {
  for (const { runner, options, env } of steps) {
    const subcommand = runner === 'playwright' ? ['test'] : [];
    // `options` come last because their list-valued flags would consume a file name.
    const args = [...subcommand, ...runnerArgs, ...options];
    await runCommand(runner, args, { env: { ...EMULATOR_CLIENT_ENV, ...env }, signal });
  }
}

runScript(async (signal) => {
  const steps = suiteList.split(',').flatMap((suiteName) => STEPS_BY_SUITE[suiteName]);
  const standaloneSteps = steps.filter((step) => !step.needsBackend);
  const backendSteps = steps.filter((step) => step.needsBackend);
  const needsBrowser = steps.some((step) => step.runner === 'playwright');

  // A missing browser is reported before the earlier suites have taken their minutes.
  if (needsBrowser) findChromium();

  // Alone, the emulators' startup and the export would leave a core idle, so both overlap the first steps.
  const firstPhase = Promise.all([
    runSteps(standaloneSteps, signal),
    needsBrowser && updateWebExport(signal),
  ]);
  async function runBackendSteps() {
    await firstPhase;
    await runSteps(backendSteps, signal);
  }
  await Promise.all([firstPhase, backendSteps.length > 0 && runWithSharedBackend(signal, runBackendSteps)]);
});
