import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expo';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';

export const WEB_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const HASH_PATH = path.join(WEB_EXPORT_DIRECTORY, 'source-hash.txt');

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

/** Exports the dev entry for the web, unless its sources are unchanged since the last export. */
export async function updateWebExport(signal) {
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) return;

  await runExpo(['export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    isQuiet: true,
    signal,
  });
  writeFileSync(HASH_PATH, sourceHash);
}
