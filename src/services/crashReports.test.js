import { ServiceError } from './ServiceError';

// The SDK starts cleanup intervals as it loads and initializes. On real timers, they would outlive this file.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = require('@sentry/react-native');

const { createCrashReportService } = require('./crashReports');

const DSN = 'http://key@127.0.0.1:9/1';

// In development mode the SDK asks Metro to symbolicate each stack.
beforeAll(() => jest.replaceProperty(globalThis, '__DEV__', false));
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => Sentry.close());

/** Reports `error` through the real SDK, and resolves to the JSON of what reached the transport. */
async function captureEnvelopes(error) {
  const send = jest.fn(async () => ({}));
  const crashReports = createCrashReportService({
    dsn: DSN,
    transport: () => ({ send, flush: async () => true }),
  });

  crashReports.reportError(error);
  await Sentry.flush();

  expect(send).toHaveBeenCalledTimes(1);
  return JSON.stringify(send.mock.calls);
}

test.each([
  ['the message', new Error('Sapphire card is at 8,420.50')],
  ['a later line of the message', new Error('Invalid debt\n    at Sapphire card (8,420.50)')],
  ['the cause', new Error('Save failed', { cause: new Error('Sapphire card is at 8,420.50') })],
  ['a thrown object', { name: 'Sapphire card', balance: '8,420.50' }],
  ['a thrown string', 'Sapphire card is at 8,420.50'],
  ['the code', new ServiceError('Sapphire card 8,420.50')],
])('sends neither a name nor an amount from %s', async (_location, error) => {
  expect(await captureEnvelopes(error)).not.toMatch(/Sapphire|8,420/);
});

test('sends the error type, code and stack', async () => {
  const envelopes = await captureEnvelopes(new ServiceError('storageFull'));

  expect(envelopes).toContain('"type":"ServiceError"');
  expect(envelopes).toContain('"errorCode":"storageFull"');
  expect(envelopes).toContain('"lineno":');
});

test('does not throw when Sentry is unreachable', async () => {
  const send = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  const crashReports = createCrashReportService({
    dsn: DSN,
    transport: () => ({ send, flush: async () => true }),
  });

  crashReports.reportError(new Error('Unexpected'));

  await expect(Sentry.flush()).resolves.toBe(true);
});

test('sends nothing without a DSN', () => {
  const transport = jest.fn();

  createCrashReportService({ dsn: undefined, transport }).reportError(new Error('Unexpected'));

  expect(transport).not.toHaveBeenCalled();
});
