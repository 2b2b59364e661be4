import { getPorts, LOOPBACK_HOST } from '../ports';
import { buildEmulatorConfig } from './emulatorConfig';

function buildEmulators({ offset = 0, isLan = false }) {
  return buildEmulatorConfig({ ports: getPorts(offset), isLan, outputDirectory: __dirname }).emulators;
}

function listExposedEmulators(emulators) {
  return Object.keys(emulators).filter(
    (name) => emulators[name].port && emulators[name].host !== LOOPBACK_HOST,
  );
}

test('shifts the ports by the offset', () => {
  expect(buildEmulators({ offset: 10 }).firestore).toMatchObject({ port: 8090, websocketPort: 9160 });
});

test('binds every emulator to loopback by default', () => {
  expect(listExposedEmulators(buildEmulators({ isLan: false }))).toEqual([]);
});

test('exposes only the emulators that a phone calls in LAN mode', () => {
  expect(listExposedEmulators(buildEmulators({ isLan: true }))).toEqual(['auth', 'firestore', 'functions']);
});
