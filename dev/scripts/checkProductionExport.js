// Exports the production bundles, and checks in their source maps that they contain no development code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../tools/expo';
import { ROOT_DIRECTORY } from '../tools/paths';
import { runScript, ScriptError } from '../tools/processes';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\//;

// Hermes publishes no compiler for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function readSourcePaths(platform) {
  const bundleDirectory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapFileName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(bundleDirectory, mapFileName), 'utf8')).sources;
}

function checkBundle(platform) {
  const sourcePaths = readSourcePaths(platform);
  // If the path format changed, DEVELOPMENT_SOURCE_PATTERN would match nothing and the check would pass.
  if (!sourcePaths.includes('/src/App.jsx')) {
    throw new ScriptError(`The ${platform} source map does not list /src/App.jsx.`);
  }

  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
  if (developmentPaths.length > 0) {
    throw new ScriptError(`The ${platform} bundle contains development code: ${developmentPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} source files, none from dev/, test/, e2e/ or bench/`);
}

runScript(async (signal) => {
  const bytecodeArgs = canCompileBytecode ? [] : ['--no-bytecode'];
  await runExpo(['export', '--source-maps', ...bytecodeArgs], { signal });
  PLATFORMS.forEach(checkBundle);
});
