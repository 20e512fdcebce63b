import { buildPdf } from '../support/buildPdf';
import { openEmptySection, openSampleSection } from './scenes/openers';
import { chooseFiles, toPdfFile } from './support/documentSteps';
import { expect, test } from './support/fixtures';
import { addService, fillNewService, getOdometerTile, saveService } from './support/historySteps';
import { getReviewCheckbox, waitForReview } from './support/scanSteps';
import { listStoredFiles } from './support/storedFiles';

const INVOICE_FILE = toPdfFile(
  'invoice.pdf',
  buildPdf([
    { lines: ['Speichenwerk GmbH', 'Rechnungsdatum 04.03.2025', 'Gesamtbetrag 74,50 EUR'] },
  ]),
);

async function attachInvoice(app) {
  await app.tapRow('From an invoice');
  await chooseFiles(app, INVOICE_FILE);
  await waitForReview(app);
  await getReviewCheckbox(app, 'Cost').click();
  await getReviewCheckbox(app, 'Date').click();
  await app.tapButton('Apply selected');
}

test.describe('on a new bike', () => {
  test.beforeEach(({ app }) => openEmptySection(app, 'ServiceHistory'));

  test('a lower reading shows a hint and still saves', async ({ app }) => {
    await addService(app, { date: '2025-03-01', odometerKm: '2000' });
    await fillNewService(app, { type: 'chain', date: '2025-06-01', odometerKm: '1500' });
    await expect(
      app.getText('This is lower than an earlier reading: 2,000 km on 1 Mar 2025.'),
    ).toBeVisible();
    await saveService(app);

    await expect(app.getRow('Chain')).toBeVisible();
  });

  test('an old entry added late raises no hint and leaves the odometer', async ({ app, page }) => {
    await addService(app, { date: '2025-06-01', odometerKm: '2000' });
    await fillNewService(app, { date: '2024-03-01', odometerKm: '500' });
    await expect(page.getByRole('alert')).toHaveCount(0);
    await saveService(app);
    await app.goBack();

    await expect(getOdometerTile(app)).toContainText('2,000 km');
  });

  test('a negative cost shows a hint and still saves', async ({ app }) => {
    await fillNewService(app, { cost: '-12' });
    await expect(app.getText('The cost is negative.')).toBeVisible();
    await saveService(app);

    await expect(app.getRow('Inspection')).toContainText('-€12.00');
  });

  test('case 1: a cost of 12abc is a field error', async ({ app }) => {
    await fillNewService(app, { cost: '12abc' });
    await app.tapSave();

    await expect(app.getText('Enter a number, such as 49.90.')).toBeVisible();
  });

  test('deleting an entry removes its reading from the bike', async ({ app }) => {
    await addService(app, { odometerKm: '2000' });
    await app.tapRow('Inspection');
    await app.tapButton('Delete service');
    await app.tapButton('Delete');
    await expect(app.getText('No service logged yet')).toBeVisible();
    await app.goBack();

    await expect(getOdometerTile(app)).toContainText('–');
  });

  test('a scanned invoice fills the ticked fields and becomes the linked document', async ({
    app,
  }) => {
    await fillNewService(app, { type: 'repair' });
    await attachInvoice(app);
    await saveService(app);
    await app.tapButton('Repair Linked document €74.50 4 Mar');
    await app.getButton(/Service invoice: Repair/).click();

    await expect(app.getField('Amount')).toHaveValue('74.50');
  });

  test('a discarded entry leaves no file of its invoice', async ({ app, page }) => {
    await fillNewService(app, {});
    await attachInvoice(app);
    await app.goBack();
    await app.tapButton('Discard');
    await expect(app.getText('No service logged yet')).toBeVisible();

    expect(await listStoredFiles(page)).toEqual({ attachments: [], thumbnails: [] });
  });

  for (const timezoneId of ['Europe/Berlin', 'Pacific/Honolulu', 'Pacific/Auckland']) {
    test.describe(timezoneId, () => {
      test.use({ timezoneId });

      test('case 2: 2026-03-01 saved three times keeps its day', async ({ app }) => {
        await fillNewService(app, { date: '2026-03-01' });
        for (const notes of ['First save', 'Second save', 'Third save']) {
          await app.fillFields({ Notes: notes });
          await saveService(app);
          await app.getButton(new RegExp(`1 Mar ${notes}`)).click();
        }

        await expect(app.getField('Date')).toHaveValue('01/03/2026');
      });
    });
  }
});

test.describe('in the sample garage', () => {
  test.beforeEach(({ app }) => openSampleSection(app, 'ServiceHistory'));

  test('workshops autocomplete from the entries of all bikes', async ({ app }) => {
    await fillNewService(app, { workshop: 'velo' });
    await app.tapButton('Velowerkstatt am Pass');

    await expect(app.getField('Workshop')).toHaveValue('Velowerkstatt am Pass');
  });

  test('a stored document can be linked and supply the details', async ({ app }) => {
    await fillNewService(app, { type: 'other', notes: 'Typed before linking' });
    await app.tapButton('Link a document');
    await app.getButton(/New chain/).click();
    await app.tapButton('Use its details');
    await saveService(app);

    await expect(
      app.getButton(/^Other Linked document €48\.90 .* Typed before linking$/),
    ).toBeVisible();
  });

  test('an entry and its document lead to each other, keeping unsaved edits', async ({ app }) => {
    await app.tapRow('Chain');
    await app.fillFields({ Notes: 'Waxed' });
    await app.getButton(/New chain/).click();
    await expect(app.getField('Title')).toHaveValue('New chain');
    await app.tapRow('Chain');

    await expect(app.getField('Notes')).toHaveValue('Waxed');
  });

  test('a removed link is an unsaved edit until it is saved', async ({ app }) => {
    await app.tapRow('Chain');
    await app.tapButton('Remove link');
    await app.goBack();
    await app.tapButton('Keep editing');
    await saveService(app);

    await expect(app.getRow('Chain €48.90')).toBeVisible();
  });

  test('a document deleted while the entry is open is not linked again', async ({ app }) => {
    await app.tapRow('Chain');
    await app.getButton(/New chain/).click();
    await app.tapButton('Delete document');
    await app.tapButton('Delete');
    await app.getButton('Link a document').waitFor();
    await saveService(app);

    await expect(app.getRow('Chain €48.90')).toBeVisible();
  });
});
