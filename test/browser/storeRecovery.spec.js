import { FIXTURE_BACKUP, importBackup } from './support/backupSteps';
import { expect, test } from './support/fixtures';

async function restartWithEmptiedFiles(page, paths) {
  await page.evaluate(async (damagedPaths) => {
    const request = indexedDB.open('headbadge');
    await new Promise((resolve) => request.addEventListener('success', resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    for (const path of damagedPaths) transaction.objectStore('files').put('', path);
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  }, paths);
  await page.reload();
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.addBike({ name: 'Brompton' });
});

test('one damaged file loses nothing, and the owner is told', async ({ app, page }) => {
  await restartWithEmptiedFiles(page, ['records/bikes-1.json']);
  await expect(app.getText(app.t('common.recovery.title'))).toBeVisible();
  await expect(app.getText('Brompton')).toBeVisible();
});

test('a store beyond recovery can be set aside for a backup', async ({ app, page }) => {
  app.allowedProblems.push(/No readable copy/);
  await restartWithEmptiedFiles(page, ['records/bikes-1.json', 'records/bikes-1.json.mirror']);
  await app.tapButton(app.t('common.errorScreen.startOver'));
  await app.tapButton(app.t('common.errorScreen.confirmStartOver'));

  await importBackup(app, FIXTURE_BACKUP, 'replace');

  await app.restart();
  await expect(app.getText('Commuter')).toBeVisible();
});
