import packageInfo from '../../package.json';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.open());

test('the default currency survives a restart and applies to a new bike', async ({ app }) => {
  await app.changeSetting('currency', 'GBP · Pound sterling');
  await app.getButton('Default currency GBP').waitFor();
  await app.restart();
  await app.addBike({ name: 'Commuter', purchasePrice: '500' });

  await expect(app.getText('£500.00')).toBeVisible();
});

test('About shows the version and the disclaimer', async ({ app }) => {
  await app.openTab('Settings');
  await app.tapRow('About');

  await expect(app.getText(`Version ${packageInfo.version}`)).toBeVisible();
  await expect(app.getText(/documentation tool only/)).toBeVisible();
});

test('a package’s licence text can be read offline', async ({ app }) => {
  await app.openTab('Settings');
  await app.tapRow('About');
  await app.tapRow('Open-source licences');
  await app.getButton(/ MIT$/).first().click();

  await expect(app.getByRole('dialog')).toContainText('Permission is hereby granted');
});
