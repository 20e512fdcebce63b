// Importing expo-notifications reads a stored flag, and contacts Expo's push service only if
// getExpoPushTokenAsync has set it. The app never calls that, so nothing leaves the device.
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { resolveLocale } from '../../domain/locale';
import { de } from '../../locales/de';
import { en } from '../../locales/en';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  // The system settings show this name, so it follows the system's language.
  const { language } = resolveLocale('system', getLocales());
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: { en, de }[language].common.tabs.RemindersHub,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function permissionStatus() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (Platform.OS !== 'android') return status;

  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  // Android 13 reports 'denied' before the first prompt too, when no channel exists yet.
  return status === 'denied' && canAskAgain && !channel ? 'undetermined' : status;
}

async function requestPermission() {
  await createAndroidChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function schedule(reminderId, fireAt, title, body) {
  if ((await permissionStatus()) !== 'granted') return null;
  await createAndroidChannel();
  return Notifications.scheduleNotificationAsync({
    // Both systems replace a queued request that has the same identifier.
    identifier: reminderId,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

function subscribeToTaps(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createLocalNotifier() {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    schedule,
    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
    permissionStatus,
    requestPermission,
    listScheduledIds,
    subscribeToTaps,
  };
}
