import { openEmptySection } from './scenes/openers';
import { expect, test } from './support/fixtures';
import { addReading } from './support/historySteps';
import {
  addReminder,
  fillNewReminder,
  saveSampleChainService,
  stubNotificationApi,
} from './support/reminderSteps';

const getGroupHeadings = (app) => app.page.getByRole('heading', { level: 2 });

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-03-10T12:00+01:00' });
  await stubNotificationApi(page, 'granted');
});

test.describe('with a new bike', () => {
  test.beforeEach(({ app }) => openEmptySection(app, 'Reminders'));

  test('acceptance 4: an overdue yearly reminder repeats 12 months after its due date', async ({
    app,
  }) => {
    await app.restart();
    await app.openTab('RemindersHub');
    await addReminder(app, { title: 'Inspection', dueDate: '09/03/2027', repeatMonths: '12' });
    await expect(getGroupHeadings(app)).toHaveText(['Overdue']);
    await app.tapButton('Mark done');

    await expect(app.getRow('Inspection')).toContainText('9 Mar 2028');
    await expect(getGroupHeadings(app)).toHaveText(['Later']);
  });

  test('Undo reopens the reminder and removes its repeat', async ({ app }) => {
    await addReminder(app, { title: 'Inspection', dueDate: '09/03/2027', repeatMonths: '12' });
    await app.tapRow('Inspection');
    await app.getField('Title').waitFor();
    await app.tapButton('Mark done');
    await app.tapButton('Undo');

    await expect(getGroupHeadings(app)).toHaveText(['Overdue']);
  });

  test('Mark done in the editor keeps an unsaved edit', async ({ app }) => {
    await addReminder(app, { title: 'Inspection', dueDate: '09/03/2027' });
    await app.tapRow('Inspection');
    await app.fillFields({ 'Repeat after time': '2' });
    await app.tapButton('Mark done');

    await expect(app.getText('9 May 2027 · every 2 months')).toBeVisible();
  });

  test('a double tap on Mark done completes one reminder', async ({ app }) => {
    await addReminder(app, { title: 'Inspection', dueDate: '09/03/2027', repeatMonths: '12' });
    await app.getButton('Mark done').dblclick();

    await expect(app.getText('9 Mar 2028 · every 12 months')).toBeVisible();
    await expect(app.getText('Done on 10 Mar 2027')).toHaveCount(1);
  });

  test('a reminder needs a date or a distance', async ({ app }) => {
    await fillNewReminder(app, { title: 'Inspection' });
    await app.tapSave();

    await expect(app.getText('Enter a due date, an odometer reading or both.')).toBeVisible();
  });

  test('entering a distance clears the error under the due date', async ({ app }) => {
    await fillNewReminder(app, { title: 'Inspection' });
    await app.tapSave();
    await app.getText(/^Enter a due date/).waitFor();
    await app.fillFields({ 'Due at odometer': '1500' });

    await expect(app.getText(/^Enter a due date/)).toBeHidden();
  });

  test('a reminder becomes overdue at midnight', async ({ app, page }) => {
    await addReminder(app, { title: 'Inspection', dueDate: '10/03/2027' });
    await expect(getGroupHeadings(app)).toHaveText(['Due in 30 days']);
    await page.clock.fastForward('12:00:00');

    await expect(getGroupHeadings(app)).toHaveText(['Overdue']);
  });

  test('case 4: an odometer reading without a service makes a reminder overdue', async ({
    app,
  }) => {
    await addReminder(app, { title: 'Chain', dueKm: '1,500' });
    await app.goBack();
    await addReading(app, { odometerKm: '1,500' });

    await expect(app.getRow('Reminders')).toContainText('1 overdue');
  });

  test('Add to calendar shares an .ics file', async ({ app }) => {
    await addReminder(app, { title: 'Inspection', dueDate: '15/03/2027' });
    const { fileName, content } = await app.captureSharedFile(() =>
      app.tapButton('Add to calendar'),
    );

    expect(fileName).toBe('Brompton - Inspection.ics');
    expect(String(content)).toContain('DTSTART;VALUE=DATE:20270315\r\n');
  });

  test('Add to calendar says why a reminder without a date cannot be added', async ({ app }) => {
    await addReminder(app, { title: 'Chain', dueKm: '1500' });
    await app.tapButton('Add to calendar');

    await expect(app.getByRole('dialog', 'This reminder has no date')).toBeVisible();
  });
});

test.describe('with the sample garage', () => {
  test('the Garage shows the next reminder of each bike', async ({ app }) => {
    await app.openSample();

    await expect(app.getRow('Commuter')).toContainText('Brake pads · 3 days overdue');
    await expect(app.getRow('Gravel')).toContainText('Inspection · in 3 weeks');
  });

  test('the tab counts the overdue reminders', async ({ app }) => {
    await app.openSample();

    await expect(app.getTab('RemindersHub')).toHaveAccessibleName(/1 overdue/);
  });

  test('the hub filters by bike', async ({ app }) => {
    await app.openSample();
    await app.openTab('RemindersHub');
    await expect(getGroupHeadings(app)).toHaveText(['Overdue', 'Due in 30 days', 'Later']);
    await app.selectOption('Gravel');

    await expect(getGroupHeadings(app)).toHaveText(['Due in 30 days']);
  });

  test('a saved service completes its matching reminder once confirmed', async ({ app }) => {
    await saveSampleChainService(app);
    await app.tapButton('Mark done');
    await app.goBack();
    await app.openSection('Reminders');

    await expect(app.getText(/^At 6,300/)).toBeVisible();
  });

  test('a saved service leaves its matching reminder open after "Not now"', async ({ app }) => {
    await saveSampleChainService(app);
    await app.tapButton('Not now');
    await app.goBack();
    await app.openSection('Reminders');

    await expect(app.getText(/^At 5,900/)).toBeVisible();
  });
});
