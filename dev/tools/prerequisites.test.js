import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../ports';
import { assertEmulatorsInstalled, assertPortAvailable, findChromium } from './prerequisites';

test('names the Firebase CLI when it is not on PATH', () => {
  expect(() => assertEmulatorsInstalled({ PATH: __dirname })).toThrow('The Firebase CLI is not on PATH');
});

test('names CHROMIUM_PATH when Chromium is not on PATH', () => {
  expect(() => findChromium({ PATH: __dirname })).toThrow('CHROMIUM_PATH');
});

test('prefers CHROMIUM_PATH to PATH', () => {
  expect(findChromium({ ...process.env, CHROMIUM_PATH: process.execPath })).toBe(process.execPath);
});

test('names a port that is in use', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  const { port } = server.address();

  await expect(assertPortAvailable('auth', port)).rejects.toThrow(`Port ${port} (auth) is in use`);
  server.close();
});
