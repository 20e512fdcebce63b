import { openEmptySection } from './scenes/openers';
import { expect, test } from './support/fixtures';
import { addReminder, fillNewReminder, stubNotificationApi } from './support/reminderSteps';

const DUE_IN_FIVE_DAYS = { title: 'Inspection', dueDate: '15/03/2027', leadDays: '2' };
const FIRE_AT = new Date('2027-03-13T09:00+01:00').toISOString();

const expectQueue = (page) =>
  expect.poll(() =>
    page.evaluate(() => JSON.parse(localStorage.getItem('headbadge/notifications')) ?? []),
  );

async function openReminders(app, promptAnswer) {
  await app.page.clock.install({ time: '2027-03-10T12:00+01:00' });
  await stubNotificationApi(app.page, promptAnswer);
  await openEmptySection(app, 'Reminders');
}

async function deleteInspection(app) {
  await app.tapRow('Inspection');
  await app.tapButton('Delete reminder');
  await app.tapButton('Delete');
  await app.getText('Nothing due').waitFor();
}

async function deliverNotification(page) {
  await page.clock.setSystemTime(FIRE_AT);
  await expectQueue(page).toEqual([]);
}

const tapNotification = (page) =>
  page.evaluate(() => Notification.shown[0].dispatchEvent(new Event('click')));

test.describe('with a scheduled notification', () => {
  test.beforeEach(async ({ app, page }) => {
    await openReminders(app, 'granted');
    await addReminder(app, DUE_IN_FIVE_DAYS);
    await expectQueue(page).toHaveLength(1);
  });

  test('acceptance 5: it is set for 09:00 three days ahead and cancelled on delete', async ({
    app,
    page,
  }) => {
    await expectQueue(page).toMatchObject([{ title: 'Inspection', fireAt: FIRE_AT }]);
    await deleteInspection(app);

    await expectQueue(page).toEqual([]);
  });

  test('a launch refills an emptied queue', async ({ app, page }) => {
    await page.evaluate(() => localStorage.removeItem('headbadge/notifications'));
    await app.restart();

    await expectQueue(page).toMatchObject([{ fireAt: FIRE_AT }]);
  });

  test('selling the bike cancels it', async ({ app, page }) => {
    await app.goBack();
    await app.tapButton(app.t('bike.editor.editTitle'));
    await app.selectOption('Sold');
    await app.tapSave();

    await expectQueue(page).toEqual([]);
  });

  test('a change of language translates it', async ({ app, page }) => {
    await app.restart();
    await app.changeSetting('language', /German|Deutsch/);

    await expectQueue(page).toMatchObject([{ body: 'Brompton · fällig am Montag, 15. März 2027' }]);
  });

  test('a tap opens its reminder', async ({ app, page }) => {
    await deliverNotification(page);
    await tapNotification(page);

    await expect(app.getField('Title')).toHaveValue('Inspection');
  });

  test('a tap after its reminder was deleted says so', async ({ app, page }) => {
    await deliverNotification(page);
    await deleteInspection(app);
    await tapNotification(page);

    await expect(app.getText('Reminder deleted')).toBeVisible();
  });
});

test.describe('after a refused prompt', () => {
  test.beforeEach(async ({ app }) => {
    await openReminders(app, 'denied');
    await addReminder(app, DUE_IN_FIVE_DAYS);
  });

  test('the saved reminder has a notice with "Open settings"', async ({ app }) => {
    await expect(app.getText(/^Notifications are off/)).toBeVisible();
    await expect(app.getButton('Open settings')).toBeVisible();
  });

  test('Settings shows the status with "Open settings"', async ({ app }) => {
    await app.restart();
    await app.openTab('Settings');

    await expect(app.getText('Off')).toBeVisible();
    await expect(app.getButton('Open settings')).toBeVisible();
  });

  test('returning from the system settings with permission schedules it', async ({ app, page }) => {
    await app.getButton('Open settings').waitFor();
    await page.evaluate(() => {
      localStorage.setItem('notificationPermission', 'granted');
      document.dispatchEvent(new Event('visibilitychange'));
    });

    await expectQueue(page).toMatchObject([{ fireAt: FIRE_AT }]);
  });
});

test('the editor says when the notification will come', async ({ app }) => {
  await openReminders(app, 'granted');
  await fillNewReminder(app, DUE_IN_FIVE_DAYS);

  await expect(
    app.getText(/^You will be notified on Saturday,? 13 March 2027 at 09:00/),
  ).toBeVisible();
});

test('saving with notify off does not ask for permission', async ({ app, page }) => {
  await openReminders(app, 'granted');
  await fillNewReminder(app, DUE_IN_FIVE_DAYS);
  await app.getByRole('switch', 'Notify me').click();
  await app.tapSave();
  await app.getRow('Inspection').waitFor();

  expect(await page.evaluate(() => Notification.permission)).toBe('default');
});
