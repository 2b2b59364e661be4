import { Platform } from 'react-native';

import { createPushService } from './push';

function createNotificationsMock(overrides) {
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn().mockResolvedValue({ status: 'denied' }),
    scheduleNotificationAsync: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    ...overrides,
  };
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('creates the Android channel before requesting permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const notifications = createNotificationsMock();

  await createPushService(notifications).requestPermission();

  const [channelCallOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestCallOrder] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallOrder).toBeLessThan(requestCallOrder);
});

test('schedules with a date trigger on the reminders channel', async () => {
  const notifications = createNotificationsMock();

  await createPushService(notifications).schedule({ triggerTime: 1000 });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { type: 'date', date: 1000, channelId: 'reminders' } }),
  );
});

test('rejects with code "unreachable" when the native module fails', async () => {
  const scheduleNotificationAsync = jest.fn().mockRejectedValue(new Error('Native failure'));
  const push = createPushService(createNotificationsMock({ scheduleNotificationAsync }));

  await expect(push.schedule({})).rejects.toMatchObject({ code: 'unreachable' });
});

test('returns a null token in a build without push credentials', async () => {
  const getDevicePushTokenAsync = jest.fn().mockRejectedValue(new Error('Missing googleServicesFile'));
  const push = createPushService(createNotificationsMock({ getDevicePushTokenAsync }));

  await expect(push.getToken()).resolves.toBeNull();
});

test('reports the press that launched the app only once', () => {
  let lastResponse = { notification: { request: { content: { data: { reminderIds: ['rent'] } } } } };
  const push = createPushService(
    createNotificationsMock({
      getLastNotificationResponse: () => lastResponse,
      clearLastNotificationResponse: () => {
        lastResponse = null;
      },
    }),
  );
  const onPress = jest.fn();

  push.subscribeToPresses(onPress);
  push.subscribeToPresses(onPress);

  expect(onPress.mock.calls).toEqual([[{ reminderIds: ['rent'] }]]);
});
