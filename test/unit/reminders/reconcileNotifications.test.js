import { addDays } from '../../../domain/dates';
import { applyReminderValues } from '../../../domain/reminders/reminderForm';
import { reconcileNotifications } from '../../../services/reconcileNotifications';
import { deleteBike } from '../../../storage/deleteBike';
import { completeReminder } from '../../../storage/reminderCompletion';
import { buildBike } from '../../support/buildBike';
import { buildReminder } from '../../support/buildReminder';
import { saveGarage } from '../../support/completeGarage';
import { createLocalization } from '../../support/createLocalization';
import { createTestStore } from '../../support/createTestStore';
import { createMemoryNotifier } from '../../support/memoryNotifier';
import { setTimeZone } from '../../support/setTimeZone';

const BIKE = buildBike({ name: 'Commuter' });
const DUE_IN_FIVE_DAYS = { dueDate: '2027-03-15', leadDays: 2 };

let store;
let notifier;

const setTime = (timestamp) => jest.setSystemTime(new Date(timestamp));
const reconcileQueue = (locale) =>
  reconcileNotifications({ store, notifier }, createLocalization(locale));
const listFireTimes = () => notifier.queue.map(({ fireAt }) => fireAt);
const getStoredReminder = async () => (await store.getAll('reminders'))[0];

async function saveAndReconcile(...reminders) {
  await saveGarage({ store }, { bikes: [BIKE], reminders: reminders.map(buildReminder) });
  await reconcileQueue();
}

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00+01:00'), doNotFake: ['setTimeout'] });
  ({ store } = await createTestStore());
  notifier = createMemoryNotifier();
});

describe('the fire time', () => {
  test.each([
    ['is 09:00, the lead days ahead', '2027-03-15', 2, '2027-03-13T09:00+01:00'],
    ['is 09:00 on the day that summer time starts', '2027-03-28', 0, '2027-03-28T09:00+02:00'],
    ['is 09:00 when the lead time spans that change', '2027-03-29', 2, '2027-03-27T09:00+01:00'],
    ['is 09:00 on the day that summer time ends', '2027-11-01', 1, '2027-10-31T09:00+01:00'],
    ['counts the leap day', '2028-03-01', 1, '2028-02-29T09:00+01:00'],
    ['is the next 09:00 once the lead time has passed', '2027-03-12', 7, '2027-03-11T09:00+01:00'],
  ])('%s', async (_title, dueDate, leadDays, expectedTime) => {
    await saveAndReconcile({ dueDate, leadDays });

    expect(listFireTimes()).toEqual([new Date(expectedTime)]);
  });

  test('is the same morning before 09:00', async () => {
    setTime('2027-03-10T08:59+01:00');
    await saveAndReconcile({ dueDate: '2027-03-10', leadDays: 7 });

    expect(listFireTimes()).toEqual([new Date('2027-03-10T09:00+01:00')]);
  });

  test('follows a change of time zone', async () => {
    await saveAndReconcile(DUE_IN_FIVE_DAYS);
    setTimeZone('Pacific/Auckland');
    await reconcileQueue();

    expect(listFireTimes()).toEqual([new Date('2027-03-13T09:00+13:00')]);
  });

  test('stays when the last 09:00 has already passed in the new time zone', async () => {
    await saveAndReconcile({ dueDate: '2027-03-11' });
    setTime('2027-03-11T10:00+09:00');
    setTimeZone('Asia/Tokyo');
    await reconcileQueue();

    expect(listFireTimes()).toEqual([new Date('2027-03-11T09:00+01:00')]);
  });
});

test.each([
  ['09:00 on the due date has passed', { dueDate: '2027-03-10' }],
  ['it has only a distance', { dueKm: 2000 }],
  ['notify is off', { ...DUE_IN_FIVE_DAYS, notify: false }],
])('a reminder gets no notification if %s', async (_title, fields) => {
  await saveAndReconcile(fields);

  expect(notifier.queue).toEqual([]);
});

test.each([
  [
    'completing the reminder',
    (transaction) => completeReminder(transaction, { reminderId: 'pads' }),
  ],
  ['deleting the reminder', (transaction) => transaction.remove('reminders', 'pads')],
  ['deleting the bike', (transaction) => deleteBike(transaction, BIKE.id)],
  ['selling the bike', (transaction) => transaction.update('bikes', BIKE.id, { status: 'sold' })],
  ['a theft', (transaction) => transaction.update('bikes', BIKE.id, { status: 'stolen' })],
])('%s cancels the notification', async (_title, applyChange) => {
  await saveAndReconcile(DUE_IN_FIVE_DAYS);
  await store.runTransaction(applyChange);
  await reconcileQueue();

  expect(notifier.queue).toEqual([]);
});

test('case 10: an emptied queue holds exactly three notifications after two launches', async () => {
  const reminderIds = ['chain', 'pads', 'tyres'];
  await saveAndReconcile(...reminderIds.map((id) => ({ ...DUE_IN_FIVE_DAYS, id })));
  notifier.queue = [];
  await reconcileQueue();
  await reconcileQueue();

  expect(notifier.queue.map(({ reminderId }) => reminderId)).toEqual(reminderIds);
});

test('only the nearest 64 are queued', async () => {
  const dueDates = Array.from({ length: 70 }, (_value, index) => addDays('2027-04-01', index));
  await saveAndReconcile(...dueDates.map((dueDate) => ({ id: dueDate, dueDate })).reverse());

  expect(notifier.queue.map(({ reminderId }) => reminderId)).toEqual(dueDates.slice(0, 64));
});

test('a change of language rewrites the text', async () => {
  await saveAndReconcile(DUE_IN_FIVE_DAYS);
  await reconcileQueue('de-DE');

  expect(notifier.queue).toMatchObject([
    { title: 'Brake pads', body: 'Commuter · fällig am Montag, 15. März 2027' },
  ]);
});

test('it never asks for permission', async () => {
  notifier.permission = 'undetermined';
  await saveAndReconcile(DUE_IN_FIVE_DAYS);

  expect(notifier).toMatchObject({ promptCount: 0, queue: [] });
});

test('a permission granted within the lead time still brings the notification', async () => {
  notifier.permission = 'denied';
  await saveAndReconcile(DUE_IN_FIVE_DAYS);
  setTime('2027-03-13T15:00+01:00');
  notifier.permission = 'granted';
  await reconcileQueue();

  expect(listFireTimes()).toEqual([new Date('2027-03-14T09:00+01:00')]);
});

describe('after the fire time', () => {
  beforeEach(async () => {
    await saveAndReconcile(DUE_IN_FIVE_DAYS);
    setTime('2027-03-13T09:20+01:00');
  });

  test('a delivered notification is not repeated', async () => {
    notifier.queue = [];
    await reconcileQueue();
    await reconcileQueue();

    expect(notifier.queue).toEqual([]);
  });

  test('a new due date brings a new notification', async () => {
    notifier.queue = [];
    await saveAndReconcile(
      applyReminderValues(await getStoredReminder(), { dueDate: '2027-03-20', leadDays: 2 }),
    );

    expect(listFireTimes()).toEqual([new Date('2027-03-18T09:00+01:00')]);
  });

  test('a notification that the system delays stays queued', async () => {
    await reconcileQueue();

    expect(listFireTimes()).toEqual([new Date('2027-03-13T09:00+01:00')]);
  });

  test('a notification that the system dropped moves to the next morning', async () => {
    setTime('2027-03-13T18:00+01:00');
    await reconcileQueue();

    expect(listFireTimes()).toEqual([new Date('2027-03-14T09:00+01:00')]);
  });
});

describe('the records', () => {
  test('get the notification id without a new updatedAt', async () => {
    await saveGarage({ store }, { bikes: [BIKE], reminders: [buildReminder(DUE_IN_FIVE_DAYS)] });
    const { updatedAt } = await getStoredReminder();
    setTime('2027-03-11T12:00+01:00');
    await reconcileQueue();

    expect(await getStoredReminder()).toMatchObject({
      notificationId: 'notification-pads',
      updatedAt,
    });
  });

  test('are not written when nothing has changed', async () => {
    await saveAndReconcile(DUE_IN_FIVE_DAYS, { id: 'chain', dueKm: 2000 });
    const handleCommit = jest.fn();
    store.subscribe(handleCommit);
    await reconcileQueue();

    expect(handleCommit).not.toHaveBeenCalled();
  });

  test('keep an edit that is saved while the queue is reconciled', async () => {
    jest.spyOn(notifier, 'schedule').mockImplementation(async () => {
      await store.runTransaction((transaction) =>
        transaction.update('reminders', 'pads', { title: 'Edited' }),
      );
      return 'notification-pads';
    });
    await saveAndReconcile(DUE_IN_FIVE_DAYS);

    expect((await getStoredReminder()).title).toBe('Edited');
  });
});
