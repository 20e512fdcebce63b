// A fake of expo-notifications, after its Kotlin and Swift source. On Android it is Android 13.
import { Platform } from 'react-native';

export const AndroidImportance = { NONE: 2, DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

let system;

/** Returns the state of a fresh install, which a test can read and change. */
export function resetNotificationSystem() {
  system = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    requests: new Map(),
    channels: new Map(),
    responseListeners: new Set(),
    lastResponse: null,
    handler: null,
  };
  return system;
}

resetNotificationSystem();

export function tapNotification(identifier) {
  const response = { notification: { request: system.requests.get(identifier) } };
  system.requests.delete(identifier);
  system.lastResponse = response;
  for (const listener of system.responseListeners) listener(response);
}

export async function getPermissionsAsync() {
  const { permission } = system;
  // Android reports 'denied' whenever notifications are not enabled, and allows a second prompt.
  return Platform.OS === 'android'
    ? { status: permission === 'granted' ? 'granted' : 'denied', canAskAgain: true }
    : { status: permission, canAskAgain: permission !== 'denied' };
}

export async function requestPermissionsAsync() {
  system.promptCount += 1;
  system.permission = system.promptAnswer;
  return getPermissionsAsync();
}

export const getNotificationChannelAsync = async (channelId) =>
  system.channels.get(channelId) ?? null;

export async function setNotificationChannelAsync(channelId, channel) {
  // An app can rename an existing channel, but only the user changes its importance.
  system.channels.set(channelId, {
    ...channel,
    ...system.channels.get(channelId),
    name: channel.name,
  });
}

export async function scheduleNotificationAsync(request) {
  system.requests.set(request.identifier, request);
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  system.requests.delete(identifier);
}

export const getAllScheduledNotificationsAsync = async () => [...system.requests.values()];

export function setNotificationHandler(handler) {
  system.handler = handler;
}

export const getLastNotificationResponse = () => system.lastResponse;

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  system.responseListeners.add(listener);
  return { remove: () => system.responseListeners.delete(listener) };
}
