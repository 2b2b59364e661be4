// Exports the dev entry for the web, unless its sources are unchanged, and serves it to the journeys.
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { LOOPBACK_HOST, PORTS } from '../ports';
import { runExpo } from '../tools/expo';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../tools/paths';
import { assertPortAvailable } from '../tools/prerequisites';
import { runScript } from '../tools/processes';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const HASH_PATH = path.join(OUTPUT_DIRECTORY, 'source-hash.txt');

const SOURCE_FILES = ['app.config.js', 'package-lock.json'];
const SOURCE_DIRECTORIES = ['assets', 'dev', 'modules', 'src'];
const UNBUNDLED_PATH_PATTERN = /\.test\.jsx?$|^dev\/(\.expo|backend|dist|functions|scripts|seed|tools)\//;

function listFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(ROOT_DIRECTORY, path.join(entry.parentPath, entry.name)));
}

function hashSources() {
  const filePaths = [...SOURCE_FILES, ...SOURCE_DIRECTORIES.flatMap(listFiles)];
  const hash = createHash('sha256');
  for (const filePath of filePaths) {
    if (UNBUNDLED_PATH_PATTERN.test(filePath)) continue;
    hash.update(filePath).update(readFileSync(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex');
}

async function updateExport(signal) {
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) return;

  await runExpo(['export', '--platform', 'web', '--no-minify'], { cwd: DEV_DIRECTORY, signal });
  writeFileSync(HASH_PATH, sourceHash);
}

runScript(async (signal) => {
  await assertPortAvailable('web', PORTS.web);
  await updateExport(signal);

  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, etag: true }));
  await once(server.listen({ port: PORTS.web, host: LOOPBACK_HOST, signal }), 'close');
});
