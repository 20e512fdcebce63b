import { openEmptySection, openSampleSection } from './scenes/openers';
import { expect, test } from './support/fixtures';

test('an empty timeline leads to the purchase date, which becomes its first entry', async ({
  app,
}) => {
  await openEmptySection(app, 'Timeline');
  await app.tapButton('Add purchase date');
  await app.fillFields({ 'Purchase date': '14.3.2024', Price: '1450' });
  await app.tapSave();

  await expect(app.getByRole('heading', '2024')).toBeVisible();
  await expect(app.getButton('Purchase €1,450.00 14 Mar')).toBeVisible();
});

test('an undated record is listed under its own heading', async ({ app, page }) => {
  await app.open();
  await app.addBike({ name: 'Brompton', purchasePrice: '1450' });
  await app.openSection('Timeline');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Without a date']);
  await expect(app.getButton('Purchase €1,450.00')).toBeVisible();
});

test('the sale of a sold bike opens the bike', async ({ app }) => {
  await app.openSample();
  await app.tapRow('Old tourer');
  await app.openSection('Timeline');
  await app.tapRow('Sale €520.00');

  await expect(app.getField('Sale price')).toHaveValue('520.00');
});

test.describe('of the sample bike', () => {
  test.beforeEach(({ app }) => openSampleSection(app, 'Timeline'));

  test('reversing the order starts at the purchase', async ({ app }) => {
    await expect(app.getRow('Service: Chain')).toBeInViewport();
    await app.tapButton('Show oldest first');

    await expect(app.getRow('Purchase €3,299.00')).toBeInViewport();
  });

  test('a filter hides the other types', async ({ app }) => {
    await app.selectOption('Documents');

    await expect(app.getRow('New chain')).toBeVisible();
    await expect(app.getRow('Service:')).toHaveCount(0);
  });

  test('a service row opens its entry and shows the edit', async ({ app }) => {
    await app.tapRow('Service: Chain');
    await app.fillFields({ Cost: '51' });
    await app.tapSave();

    await expect(app.getRow('Service: Chain €51.00')).toBeVisible();
  });

  test('a document row opens its document', async ({ app }) => {
    await app.tapRow('New chain');

    await expect(app.getField('Title')).toHaveValue('New chain');
  });

  test('an incident row opens its incident', async ({ app }) => {
    await app.selectOption('Incidents');
    await app.tapRow('Damage');

    await expect(app.getText(/The mudguard is bent/)).toBeVisible();
  });

  test('a completed reminder’s row opens its reminder', async ({ app }) => {
    await app.selectOption('Reminders');
    await app.getButton(/Reminder done/).click();

    await expect(app.getField('Title')).toHaveValue('Replace the rear light');
  });
});
