import { Platform } from 'react-native';
import { ReminderNotifier } from '../../context/interfaces/ReminderNotifier';
import { createLocalNotifier } from '../../dev/local/notifier';
import {
  AndroidImportance,
  resetNotificationSystem,
  tapNotification,
} from '../support/fakeExpoNotifications';
import { createMemoryNotifier } from '../support/memoryNotifier';

jest.mock('expo-notifications', () => jest.requireActual('../support/fakeExpoNotifications'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'de', languageTag: 'de-DE' }],
}));

const FIRE_AT = new Date('2099-03-13T09:00+01:00');

let system;
let notifier;

const scheduleReminder = (reminderId = 'pads') =>
  notifier.schedule(reminderId, FIRE_AT, 'Brake pads', 'Commuter');

function installOn(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  system = resetNotificationSystem();
  notifier = createLocalNotifier();
}

function installInMemory() {
  notifier = createMemoryNotifier();
  system = notifier;
}

describe.each([
  ['iOS', () => installOn('ios')],
  ['Android', () => installOn('android')],
  ['in-memory', installInMemory],
])('the %s notifier', (_name, installNotifier) => {
  beforeEach(() => {
    installNotifier();
    system.permission = 'granted';
  });

  test('implements ReminderNotifier', () => {
    expect(Object.keys(notifier)).toEqual(expect.arrayContaining(ReminderNotifier));
  });

  test("replaces a reminder's notification and keeps its id", async () => {
    const notificationId = await scheduleReminder();
    await scheduleReminder();

    expect(await notifier.listScheduledIds()).toEqual([notificationId]);
  });

  test('cancels only the named notification', async () => {
    const remainingId = await scheduleReminder('chain');
    await notifier.cancel(await scheduleReminder('pads'));

    expect(await notifier.listScheduledIds()).toEqual([remainingId]);
  });

  test.each(['denied', 'undetermined'])(
    'returns null without a prompt if permission is %s',
    async (permission) => {
      system.permission = permission;

      expect([await scheduleReminder(), system.promptCount]).toEqual([null, 0]);
    },
  );
});

describe.each(['ios', 'android'])('the permission on %s', (platformName) => {
  beforeEach(() => installOn(platformName));

  test('is undetermined after installation', async () => {
    expect(await notifier.permissionStatus()).toBe('undetermined');
  });

  test.each(['granted', 'denied'])('is %s after that answer', async (answer) => {
    system.promptAnswer = answer;
    await notifier.requestPermission();

    expect(await notifier.permissionStatus()).toBe(answer);
  });
});

describe('a scheduled notification', () => {
  beforeEach(async () => {
    installOn('android');
    system.permission = 'granted';
    await scheduleReminder();
  });

  test('has its text, time and channel', () => {
    expect(system.requests.get('pads')).toMatchObject({
      content: { title: 'Brake pads', body: 'Commuter' },
      trigger: { type: 'date', date: FIRE_AT, channelId: 'reminders' },
    });
  });

  test("has a channel named in the system's language", () => {
    expect(system.channels.get('reminders').name).toBe('Erinnerungen');
  });

  test('counts as denied once the user blocks its channel', async () => {
    system.channels.get('reminders').importance = AndroidImportance.NONE;

    expect(await notifier.permissionStatus()).toBe('denied');
  });

  test('is shown while the app is open', async () => {
    expect(await system.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test('reports a tap with its reminder id', () => {
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);
    tapNotification('pads');

    expect(listener.mock.calls).toEqual([['pads']]);
  });

  test('reports the tap that launched the app once', () => {
    const listener = jest.fn();
    tapNotification('pads');
    const unsubscribe = notifier.subscribeToTaps(listener);
    unsubscribe();
    notifier.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['pads']]);
  });
});
