import { Linking, Platform } from 'react-native';

import { i18n } from '../i18n';
import { ServiceError } from './ServiceError';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function callNativeModule(operation) {
  try {
    return await operation();
  } catch (error) {
    throw new ServiceError('unreachable', { cause: error });
  }
}

/**
 * The PushService, on local notifications. `Notifications` is the expo-notifications module. A permission
 * is 'granted', 'denied' or 'undetermined'.
 */
export function createPushService(Notifications) {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  // Idempotent: for an existing channel it only updates the name.
  async function createChannel() {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('reminders.title'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }

  async function getPermission() {
    const { status } = await callNativeModule(() => Notifications.getPermissionsAsync());
    return status;
  }

  async function requestPermission() {
    // Android 13 shows no permission prompt until a channel exists.
    await callNativeModule(createChannel);
    const { status } = await callNativeModule(() => Notifications.requestPermissionsAsync());
    return status;
  }

  /** Resolves with the APNs or FCM token, or `null` in a build without push credentials. */
  async function getToken() {
    try {
      const token = await Notifications.getDevicePushTokenAsync();
      return token.data;
    } catch {
      return null;
    }
  }

  /** `triggerTime` is in ms and must be in the future. `data` is passed to `subscribeToPresses` listeners. */
  async function schedule({ id, title, body, triggerTime, data }) {
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await callNativeModule(createChannel);
    await callNativeModule(() =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: { type, date: triggerTime, channelId: CHANNEL_ID },
      }),
    );
  }

  function cancelAll() {
    return callNativeModule(() => Notifications.cancelAllScheduledNotificationsAsync());
  }

  /**
   * Calls `onPress(data)` once for each pressed notification, including one that launched the app.
   * Returns the function that unsubscribes.
   */
  function subscribeToPresses(onPress) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      onPress(response.notification.request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const pendingResponse = Notifications.getLastNotificationResponse();
    if (pendingResponse) handleResponse(pendingResponse);
    return () => subscription.remove();
  }

  return {
    getPermission,
    requestPermission,
    getToken,
    schedule,
    cancelAll,
    subscribeToPresses,
    openSystemSettings: () => Linking.openSettings(),
  };
}
