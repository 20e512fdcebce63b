import { openEmptySection } from './scenes/openers';
import { expect, test } from './support/fixtures';
import { stubNotificationApi } from './support/reminderSteps';

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: '2027-03-10T12:00+01:00' });
  await stubNotificationApi(page, 'granted');
  await openEmptySection(app, 'Notes');
  await app.tapButton('Add note');
  await app.selectOption(/^Insurance/);
});

test('an empty note is not saved', async ({ app }) => {
  await app.tapSave();

  await expect(app.getText('Fill in at least one field.')).toBeVisible();
});

test.describe('a saved note', () => {
  test.beforeEach(async ({ app }) => {
    await app.fillFields({
      Insurer: 'Nordrad',
      'Policy number': 'NR-4471',
      Phone: '+49 (0)40 66969-210',
      'End date': '10/06/2027',
    });
    await app.tapSave();
  });

  test('shows its end as a pill', async ({ app }) => {
    await expect(app.getRow('Nordrad')).toContainText('Ends in 3 months');
  });

  test('copies its policy number', async ({ app, page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.tapButton('Copy Policy number: NR-4471');

    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('NR-4471');
  });

  test('dials its phone number', async ({ app, page }) => {
    await page.evaluate(() => {
      window.open = (url) => Object.assign(window, { openedUrl: url });
    });
    await app.tapButton(/^Phone: call/);

    await expect.poll(() => page.evaluate(() => window.openedUrl)).toBe('tel:+494066969210');
  });

  test('offers one reminder for its end date', async ({ app }) => {
    await app.tapButton('Remind me before it ends');
    await app.tapSave();
    await app.tapButton('Reminder set');

    await expect(app.getField('Title')).toHaveValue('Insurance ends: Nordrad');
    await expect(app.getField('Due date')).toHaveValue('10/06/2027');
  });

  test('shows an edit', async ({ app }) => {
    await app.tapRow('Nordrad');
    await app.fillFields({ 'Policy number': 'NR-9000' });
    await app.tapSave();

    await expect(app.getText(/^NR-/)).toHaveText(['NR-9000']);
  });

  test('can be deleted', async ({ app }) => {
    await app.tapRow('Nordrad');
    await app.tapButton('Delete note');
    await app.tapButton('Delete');

    await expect(app.getText('No notes yet')).toBeVisible();
  });
});
