import { expect, test } from './support/fixtures';

// Records every call that would make the browser ask for a permission.
function recordPermissionRequests() {
  window.permissionRequests = [];
  const promptingMethods = [
    [Notification, 'requestPermission'],
    [navigator.geolocation, 'getCurrentPosition'],
    [navigator.geolocation, 'watchPosition'],
    [navigator.mediaDevices, 'getUserMedia'],
  ];
  for (const [owner, methodName] of promptingMethods) {
    owner[methodName] = () => window.permissionRequests.push(methodName);
  }
}

test('acceptance 1: the first launch shows the empty Garage and asks for no permission', async ({
  app,
  page,
}) => {
  await page.addInitScript(recordPermissionRequests);
  await app.open();
  await app.waitUntilSettled();

  await expect(app.getText('Add your first bike')).toBeVisible();
  expect(await page.evaluate(() => window.permissionRequests)).toEqual([]);
});

test('acceptance 2: a new e-bike appears with the suggested brand', async ({ app }) => {
  await app.open();
  await app.tapButton('Add bike');
  await app.selectOption('E-bike');
  await app.fillFields({ Name: 'Commuter', Brand: 'Gaz' });
  await app.tapButton('Gazelle');
  await app.fillFields({ 'Frame number': 'AB12345' });
  await app.tapSave();
  await expect(app.getText('AB12345')).toBeVisible();
  await app.goBack();

  await expect(app.getRow('Commuter')).toHaveText(/E-bike.*Gazelle/);
});

test('a bike is still there after a restart', async ({ app }) => {
  await app.open();
  await app.addBike({ name: 'Commuter', brand: 'Gazelle', model: 'Ultimate' });
  await app.restart();

  await expect(app.getRow('Commuter')).toContainText('Gazelle Ultimate');
});

test('the sample garage is kept apart from the owner’s bikes', async ({ app }) => {
  await app.open();
  await app.addBike({ name: 'Tandem' });
  await app.openSample();
  await expect(app.getRow('Gravel')).toBeVisible();
  await expect(app.getRow('Tandem')).toBeHidden();
  await app.open();

  await expect(app.getRow('Tandem')).toBeVisible();
  await expect(app.getRow('Gravel')).toBeHidden();
});

test('search finds a frame number typed with look-alike characters', async ({ app }) => {
  await app.openSample();
  await app.addBike({ name: 'Fourth bike' });
  await app.goBack();
  await app.getByRole('searchbox', 'Search bikes').fill('g2 6I2O4');

  await expect(app.getRow('Commuter')).toBeVisible();
  await expect(app.getRow('Gravel')).toBeHidden();
});

test('a list under another screen does not render all its rows', async ({ app, page }) => {
  await app.open('/?sample=usual');
  await app.openTab('DocumentsHub');
  await app.tapRow('Fahrradkette 1-1');
  await app.waitUntilSettled();

  expect(await page.getByText(/^Bike \d · /).count()).toBeLessThan(30);
});

test.describe('with a mouse on a wide window', () => {
  test.use({ viewport: { width: 1400, height: 900 }, hasTouch: false });

  test('the app keeps a phone’s width', async ({ app, page }) => {
    await app.open();

    expect((await page.getByRole('tablist').boundingBox()).width).toBe(410);
  });
});
