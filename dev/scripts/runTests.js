// Usage: runTests.js SUITE[,SUITE...] [arguments for Jest or Playwright]
import { SCREEN_TEST_PATTERN } from '../../test/support/screenTestFiles';
import { runWithSharedBackend } from '../backend/backend';
import { EMULATOR_CLIENT_ENV } from '../backend/clientEnvironment';
import { findChromium } from '../tools/prerequisites';
import { runCommand, runScript } from '../tools/processes';
import { updateWebExport } from '../tools/webExport';

// A suite with a backend has its own workers. The others are single processes.
const STANDALONE_CONCURRENCY = 2;

// One zone on each side of UTC: a date parsed or printed as UTC is off by a day in one of them.
const TIME_ZONES = ['America/Los_Angeles', 'Asia/Tokyo'];

// Rendering allocates many short-lived objects; a larger young generation halves the time spent collecting.
const RENDERING_ENV = { NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=128` };

// `runnerArgs` go before the project flags, which take a list and would consume a file name.
const [suiteList, ...runnerArgs] = process.argv.slice(2);

function buildPlaywrightRun(project) {
  return { command: 'playwright', args: ['test', ...runnerArgs, '--project', project] };
}

function buildJestRun(project) {
  return { command: 'jest', args: [...runnerArgs, '--selectProjects', project] };
}

/** For a Jest run beside another. `CI` turns off the progress display, which the two would overwrite. */
function buildInBandJestRun(project, env) {
  const { command, args } = buildJestRun(project);
  return { command, args: [...args, '--runInBand'], env: { ...env, CI: 'true' } };
}

// Jest reports a leak if a worker takes 500 ms to exit, and freeing the heap of these tests takes longer.
function buildScreensRun(platform) {
  const run = buildInBandJestRun(platform, RENDERING_ENV);
  // The whole suite runs its files through allScreens.test.jsx. With arguments, each file runs by itself.
  const ignorePattern = runnerArgs.length === 0 ? `<rootDir>/${SCREEN_TEST_PATTERN.source}` : 'allScreens';
  return { ...run, args: [...run.args, '--testPathIgnorePatterns', '/node_modules/', ignorePattern] };
}

const SUITES = {
  unit: { runs: [buildInBandJestRun('unit')] },
  ios: { runs: [buildScreensRun('ios')] },
  // `npm test` lists this after the logic tests, so that it finds the files that `ios` has compiled.
  android: { runs: [buildScreensRun('android')] },
  timezone: { runs: TIME_ZONES.map((timeZone) => buildInBandJestRun('timezone', { TZ: timeZone })) },
  emulator: { runs: [buildJestRun('emulator')], needsBackend: true },
  e2e: { runs: [buildPlaywrightRun('journeys')], needsBackend: true, needsBrowser: true },
  households: { runs: [buildPlaywrightRun('households')], needsBackend: true, needsBrowser: true },
  screenshots: { runs: [buildPlaywrightRun('screenshots*')], needsBackend: true, needsBrowser: true },
};

/** Starts the runs of `suites` in order, `concurrency` at a time. */
async function runSuites(suites, { concurrency = 1, signal }) {
  const pendingRuns = suites.flatMap((suite) => suite.runs);

  async function drainQueue() {
    while (pendingRuns.length > 0) {
      const { command, args, env } = pendingRuns.shift();
      await runCommand(command, args, { env: { ...EMULATOR_CLIENT_ENV, ...env }, signal });
    }
  }
  await Promise.all(Array.from({ length: concurrency }, drainQueue));
}

runScript(async (signal) => {
  const suites = suiteList.split(',').map((suiteName) => SUITES[suiteName]);
  const standaloneSuites = suites.filter((suite) => !suite.needsBackend);
  const backendSuites = suites.filter((suite) => suite.needsBackend);
  const needsBrowser = suites.some((suite) => suite.needsBrowser);

  // A missing browser is reported before the earlier suites have taken their minutes.
  if (needsBrowser) findChromium();

  // Alone, the web export and the emulators' startup would leave a core idle, so both overlap other suites.
  const firstTasks = [runSuites(standaloneSuites, { concurrency: STANDALONE_CONCURRENCY, signal })];
  if (needsBrowser) firstTasks.push(updateWebExport(signal));

  async function runBackendSuites() {
    await Promise.all(firstTasks);
    await runSuites(backendSuites, { signal });
  }
  const backendTask = backendSuites.length > 0 ? runWithSharedBackend(signal, runBackendSuites) : null;
  await Promise.all([...firstTasks, backendTask]);
});
