// Usage: runTests.js SUITE[,SUITE...] [arguments for Jest or Playwright]
import { isBackendRunning, runWithBackend } from '../backend/backend';
import { EMULATOR_CLIENT_ENV } from '../backend/clientEnvironment';
import { findChromium } from '../tools/prerequisites';
import { runCommand, runScript } from '../tools/processes';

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
const steps = suiteList.split(',').flatMap((suiteName) => STEPS_BY_SUITE[suiteName]);

async function runSteps(signal) {
  for (const { runner, options, env } of steps) {
    const subcommand = runner === 'playwright' ? ['test'] : [];
    // `options` come last because their list-valued flags would consume a file name.
    const args = [...subcommand, ...runnerArgs, ...options];
    await runCommand(runner, args, { env: { ...EMULATOR_CLIENT_ENV, ...env }, signal });
  }
}

runScript(async (signal) => {
  // A missing browser is reported before the earlier suites have taken their minutes.
  if (steps.some((step) => step.runner === 'playwright')) findChromium();

  const needsBackend = steps.some((step) => step.needsBackend);
  if (needsBackend && !(await isBackendRunning())) {
    await runWithBackend({ signal }, () => runSteps(signal));
  } else {
    await runSteps(signal);
  }
});
