// Usage: runTests.js SUITE[,SUITE...] [arguments for Jest or Playwright]
import { EMULATOR_TEST_PATTERN, SCREEN_TEST_PATTERN } from '../../test/support/combinedTestFiles';
import { runWithSharedBackend } from '../backend/backend';
import { EMULATOR_CLIENT_ENV } from '../backend/clientEnvironment';
import { findChromium } from '../tools/prerequisites';
import { runCommand, runScript } from '../tools/processes';
import { updateWebExport } from '../tools/webExport';

// How many suites without a backend run at once.
const STANDALONE_CONCURRENCY = 2;

// One zone on each side of UTC: a date parsed or printed as UTC is off by a day in one of them.
const TIME_ZONES = ['America/Los_Angeles', 'Asia/Tokyo'];

const JEST_ENV = {
  // Turns off the progress display, which simultaneous runs would overwrite.
  CI: 'true',
  // The tests allocate many short-lived objects; a larger young generation halves the time spent collecting.
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=128`,
};

// `runnerArgs` go before the project flags, which take a list and would consume a file name.
const [suiteList, ...runnerArgs] = process.argv.slice(2);

function buildPlaywrightRun(project) {
  return { command: 'playwright', args: ['test', ...runnerArgs, '--project', project] };
}

// In band, because Jest reports a leak if a worker takes 500 ms to exit, and freeing a large heap takes longer.
function buildJestRun(project, env) {
  const args = [...runnerArgs, '--selectProjects', project, '--runInBand'];
  return { command: 'jest', args, env: { ...JEST_ENV, ...env } };
}

/** The whole suite runs the files of `filePattern` through `test/all*`. With arguments, each runs by itself. */
function buildCombinedRun(project, filePattern) {
  const run = buildJestRun(project);
  const ignorePattern = `<rootDir>/${runnerArgs.length === 0 ? filePattern.source : 'test/all'}`;
  return { ...run, args: [...run.args, '--testPathIgnorePatterns', '/node_modules/', ignorePattern] };
}

const SUITES = {
  unit: { runs: [buildJestRun('unit')] },
  ios: { runs: [buildCombinedRun('ios', SCREEN_TEST_PATTERN)] },
  // `npm test` lists this after the logic tests, so that it finds the files that `ios` has compiled.
  android: { runs: [buildCombinedRun('android', SCREEN_TEST_PATTERN)] },
  timezone: { runs: TIME_ZONES.map((timeZone) => buildJestRun('timezone', { TZ: timeZone })) },
  emulator: { runs: [buildCombinedRun('emulator', EMULATOR_TEST_PATTERN)], needsBackend: true },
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
  const emulatorSuites = suites.filter((suite) => suite.needsBackend && !suite.needsBrowser);
  const browserSuites = suites.filter((suite) => suite.needsBrowser);
  const needsBackend = suites.some((suite) => suite.needsBackend);
  const needsBrowser = browserSuites.length > 0;

  // A missing browser is reported before the earlier suites have taken their minutes.
  if (needsBrowser) findChromium();

  // Alone, the web export and the emulator tests would each leave a core idle, so they overlap these suites.
  const standaloneTask = runSuites(standaloneSuites, { concurrency: STANDALONE_CONCURRENCY, signal });
  const exportTask = needsBrowser ? updateWebExport(signal) : null;

  async function runBackendSuites() {
    await exportTask;
    await runSuites(emulatorSuites, { signal });
    await standaloneTask;
    await runSuites(browserSuites, { signal });
  }
  const backendTask = needsBackend ? runWithSharedBackend(signal, runBackendSuites) : null;
  await Promise.all([standaloneTask, exportTask, backendTask]);
});
