import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.open());

test('a tap copies the frame number as it was typed', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.addBike({ name: 'Commuter', frameNumber: ' ab-12O45 ' });
  await app.tapButton('Copy Frame number: ab-12O45');
  await app.getText('Copied').waitFor();

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('ab-12O45');
});

test('the progress card leads to the next missing fact and then counts it', async ({ app }) => {
  await app.addBike();
  await app.tapRow('Next: add the frame number');
  await expect(app.getField('Frame number')).toBeFocused();
  await app.fillFields({ 'Frame number': 'AB12345' });
  await app.tapSave();

  await expect(app.getRow('Next: add a side photo')).toContainText('1 of 7');
});

test('the list of facts leads to any missing one', async ({ app }) => {
  await app.addBike();
  await app.tapButton('Show all facts');
  await app.tapRow('Proof of purchase');

  await expect(app.getByRole('heading', 'New document')).toBeVisible();
});
