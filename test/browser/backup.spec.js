import { randomBytes } from 'node:crypto';
import { BACKUP_TYPES } from '../../storage/backup/backupSchema';
import {
  FIXTURE_BACKUP,
  importBackup,
  pauseFileReads,
  pickBackup,
  pickLargeFile,
} from './support/backupSteps';
import { expect, test } from './support/fixtures';
import { stubNotificationApi } from './support/reminderSteps';

async function exportBackup(app, savedAnswer = 'Yes, saved') {
  await app.openTab('Settings');
  const { content } = await app.captureSharedFile(() => app.tapRow('Export backup'));
  await app.tapButton(savedAnswer);
  return JSON.parse(content);
}

const matchBackup = (backup) => ({ ...backup, exportedAt: expect.any(String) });

// Import may rename files, so each name is replaced by its position in `files`.
function numberFileNames(backup) {
  const names = backup.files.map((file) => file.name);
  return JSON.parse(JSON.stringify(backup), (_key, value) =>
    names.includes(value) ? names.indexOf(value) : value,
  );
}

async function openWithOwnBike(app) {
  await app.open();
  await app.addBike({ name: 'Brompton' });
  await app.goBack();
}

const listBikeNames = async (app) => (await exportBackup(app)).bikes.map((bike) => bike.name);

const expectLoadedCover = (page) =>
  expect(page.locator('img[src^="blob:"]').first()).not.toHaveJSProperty('naturalWidth', 0);

test('acceptance 10: export, reinstall and Replace all bring back every record and file', async ({
  app,
  page,
}) => {
  await app.openSample();
  await importBackup(app, FIXTURE_BACKUP, 'merge');
  const backup = await exportBackup(app);
  expect([...BACKUP_TYPES, 'files'].filter((type) => backup[type].length === 0)).toEqual([]);

  // The owner's garage has storage of its own, which is still empty.
  await app.open();
  await expect(app.getText('Add your first bike')).toBeVisible();
  await importBackup(app, backup, 'replace');
  await app.restart();

  await expectLoadedCover(page);
  expect(numberFileNames(await exportBackup(app))).toEqual(matchBackup(numberFileNames(backup)));
});

test('acceptance 11: a backup without "bikes" shows an error and changes nothing', async ({
  app,
}) => {
  await app.openSample();
  const backup = await exportBackup(app);

  await pickBackup(app, { ...backup, bikes: undefined });

  await expect(app.getText('bikes is missing.')).toBeVisible();
  await app.restart();
  expect(await exportBackup(app)).toEqual(matchBackup(backup));
});

test('a version 1 backup comes out with the same records, settings and bytes', async ({ app }) => {
  await app.open();
  await importBackup(app, FIXTURE_BACKUP, 'replace');
  expect(await exportBackup(app)).toMatchObject(matchBackup(FIXTURE_BACKUP));
});

test('20 MB of files come back byte for byte', async ({ app }) => {
  const size = 5_000_000;
  const base64 = randomBytes(size).toString('base64');
  const files = FIXTURE_BACKUP.files.map((file) => ({ ...file, size, base64 }));
  await app.open();
  await importBackup(app, { ...FIXTURE_BACKUP, files }, 'replace');
  const exported = await exportBackup(app);
  expect(exported.files.filter((file) => file.base64 === base64).length).toBe(files.length);
});

test("Merge adds the backup's bikes to the owner's", async ({ app }) => {
  await openWithOwnBike(app);
  await importBackup(app, FIXTURE_BACKUP, 'merge');
  expect(await listBikeNames(app)).toEqual(['Brompton', 'Commuter', 'Gravel']);
});

test('a bike that was just deleted comes back with its photo', async ({ app, page }) => {
  await app.open();
  await importBackup(app, FIXTURE_BACKUP, 'merge');
  await app.openTab('Garage');
  await app.getButton(/Riese & Müller/).click();
  await expectLoadedCover(page);
  await app.tapButton('Edit bike');
  await app.tapButton('Delete bike');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await importBackup(app, FIXTURE_BACKUP, 'merge');

  await app.openTab('Garage');
  await expectLoadedCover(page);
});

test('restored reminders get their notifications', async ({ app, page }) => {
  await stubNotificationApi(page, 'granted');
  await page.addInitScript(() => localStorage.setItem('notificationPermission', 'granted'));
  await app.open();
  await importBackup(app, FIXTURE_BACKUP, 'replace');
  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage.getItem('headbadge/notifications'))))
    .toMatchObject([{ title: 'Brake pads' }]);
});

test('import does not ask for the notification permission', async ({ app, page }) => {
  await stubNotificationApi(page, 'granted');
  await app.open();
  await importBackup(app, FIXTURE_BACKUP, 'replace');
  await app.waitUntilSettled();
  expect(await page.evaluate(() => Notification.permission)).toBe('default');
});

test('Replace all does not switch cloud scan on', async ({ app }) => {
  const settings = { ...FIXTURE_BACKUP.settings, cloudOcrEnabled: true };
  await app.open();
  await importBackup(app, { ...FIXTURE_BACKUP, settings }, 'replace');
  expect((await exportBackup(app)).settings).toEqual({ ...settings, cloudOcrEnabled: false });
});

test('Replace all discards unfinished incident reports', async ({ app, page }) => {
  const draftKey = 'headbadge/incidentDraft:commuter';
  await app.open();
  await importBackup(app, FIXTURE_BACKUP, 'replace');
  await app.restart();
  await page.evaluate((key) => localStorage.setItem(key, '{"ownerPhone":"030 1"}'), draftKey);

  await importBackup(app, FIXTURE_BACKUP, 'replace');

  await expect.poll(() => page.evaluate((key) => localStorage.getItem(key), draftKey)).toBe('null');
});

test('the summary says what each mode would do', async ({ app }) => {
  await openWithOwnBike(app);
  await pickBackup(app, FIXTURE_BACKUP);
  await expect(app.getText('Adds 13 records')).toBeVisible();
  await expect(app.getText('Deletes 1 record that is only here')).toBeVisible();
});

test('Replace all deletes local records only after a confirmation', async ({ app }) => {
  await openWithOwnBike(app);
  await pickBackup(app, FIXTURE_BACKUP);
  await app.tapButton('Replace all');
  await app.tapButton('Delete and replace');
  await app.getText('Backup imported').waitFor();
  expect(await listBikeNames(app)).toEqual(['Commuter', 'Gravel']);
});

test('a cancelled import changes nothing', async ({ app }) => {
  await openWithOwnBike(app);
  await pickBackup(app, FIXTURE_BACKUP);
  await app.getButton('Merge').waitFor();
  const resumeFileReads = await pauseFileReads(app);
  await app.tapButton('Merge');
  await app.getByRole('dialog', 'Importing backup').getByRole('button').click();
  await resumeFileReads();
  expect(await listBikeNames(app)).toEqual(['Brompton']);
});

test('a file over 500 MB gets a warning before it is read', async ({ app }) => {
  await app.open();
  await pickLargeFile(app);
  await expect(app.getText(/^This file is 612 MB/)).toBeVisible();
});

test('Settings remembers when the last backup was made', async ({ app }) => {
  await app.open();
  await exportBackup(app);
  await app.getText('No backup yet').waitFor({ state: 'hidden' });
  await app.restart();
  await app.openTab('Settings');
  await expect(app.getText(/^Last backup: \d/)).toBeVisible();
});

test('an export that was not saved does not count as a backup', async ({ app }) => {
  await app.open();
  await exportBackup(app, 'No');
  await app.waitUntilSettled();
  await expect(app.getText('No backup yet')).toBeVisible();
});

test.describe('the prompt after twenty saves', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.addBike({ name: 'Bike 1' });
    for (let saveCount = 2; saveCount <= 20; saveCount += 1) {
      await app.tapButton('Edit bike');
      await app.getField(app.t('bike.fields.name')).fill(`Bike ${saveCount}`);
      await app.tapSave();
      await app.getByRole('heading', `Bike ${saveCount}`).waitFor();
    }
    await app.goBack();
  });

  test('goes away once it has exported a backup', async ({ app }) => {
    const { fileName } = await app.captureSharedFile(() => app.tapRow('Back up now'));
    await app.tapButton('Yes, saved');
    expect(fileName).toMatch(/^Headbadge Backup - \d{4}-\d\d-\d\d\.json$/);
    await expect(app.getText('Back up now')).toBeHidden();
  });

  test('stays dismissed after a restart', async ({ app }) => {
    await app.tapButton('Hide backup suggestion');
    await app.restart();
    await app.waitUntilSettled();
    await expect(app.getText('Back up now')).toBeHidden();
  });
});
