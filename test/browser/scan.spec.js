import { buildPdf } from '../support/buildPdf';
import { drawPaperImage } from '../support/paperImages';
import { searchDocuments, toPdfFile } from './support/documentSteps';
import { expect, test } from './support/fixtures';
import {
  getReviewCheckbox,
  openNewDocument,
  scanText,
  startFromInvoice,
  waitForReview,
} from './support/scanSteps';

test.beforeEach(({ app }) => app.open());

test.describe('on a document', () => {
  test.beforeEach(({ app }) => app.addBike({ name: 'Commuter', frameNumber: 'OLD12345' }));

  test('acceptance 6: only the ticked amount is filled in', async ({ app, page }) => {
    await openNewDocument(app);
    await scanText(app);
    await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(4);
    await getReviewCheckbox(app, 'Amount').click();
    await app.tapButton('Apply selected');

    await expect(app.getField('Amount')).toHaveValue('1278.90');
    await expect(app.getField('Date')).toHaveValue('');
    await expect(app.getField('Vendor')).toHaveValue('');
    await expect(app.getText('WK48273916')).toBeHidden();
  });

  test('an alternative can be applied instead of the first suggestion', async ({ app }) => {
    await openNewDocument(
      app,
      toPdfFile(
        'invoice.pdf',
        buildPdf([
          {
            lines: [
              'Harbour Cycles Ltd, 4 Quay Street, Bristol',
              'Date 14.03.2024',
              'Date 15.03.2024',
            ],
          },
        ]),
      ),
    );
    await scanText(app);
    await app.tapButton('Date: 1 other');
    await app.selectOption('15 Mar 2024');
    await getReviewCheckbox(app, 'Date').click();
    await app.tapButton('Apply selected');

    await expect(app.getField('Date')).toHaveValue('15/03/2024');
  });

  test('a suggestion shows its source line and the value that it would replace', async ({
    app,
  }) => {
    await openNewDocument(app);
    await app.fillFields({ Amount: '10' });
    await scanText(app);

    await expect(getReviewCheckbox(app, 'Amount')).toHaveText(
      /€1,278\.90.*replaces €10\.00.*Gesamtbetrag/,
    );
  });

  test('a ticked frame number goes to the bike when the document is saved', async ({ app }) => {
    await openNewDocument(app);
    await scanText(app);
    await expect(getReviewCheckbox(app, 'Frame number')).toHaveText(
      /WK48273916.*replaces OLD12345/,
    );
    await getReviewCheckbox(app, 'Frame number').click();
    await app.tapButton('Apply selected');
    await app.tapSave();
    await app.getByRole('heading', 'Documents').waitFor();
    await app.goBack();

    await expect(app.getButton('Copy Frame number: WK48273916')).toBeVisible();
  });

  test('scanned text is searchable after a restart, even with nothing ticked', async ({
    app,
    page,
  }) => {
    await openNewDocument(app);
    await scanText(app);
    await page.mouse.click(10, 10);
    await app.tapSave();
    await app.getByRole('heading', 'Documents').waitFor();
    await app.restart();
    await app.openTab('DocumentsHub');
    await searchDocuments(app, 'schloss');

    await expect(app.getButton(/Faltschloss/)).toBeVisible();
  });

  test('a PDF is read from its text layer, with its currency', async ({ app }) => {
    const lines = ['Harbour Cycles Ltd', 'Invoice date 14 March 2024', 'Total due GBP 64.50'];
    await openNewDocument(app, toPdfFile('invoice.pdf', buildPdf([{ lines }])));
    await scanText(app);
    await getReviewCheckbox(app, 'Amount').click();
    await app.tapButton('Apply selected');

    await expect(app.getField('Amount')).toHaveValue('64.50');
    await expect(app.getButton('Currency: GBP')).toBeVisible();
  });

  test('a PDF without a text layer is read from its rendered page', async ({ app, browser }) => {
    const { buffer } = await drawPaperImage([['Zweirad Lindner GmbH'], ['Summe EUR', '79,90']]);
    const printPage = await browser.newPage();
    await printPage.setContent(
      `<img width="100%" src="data:image/jpeg;base64,${buffer.toString('base64')}">`,
    );
    const scannedPdf = await printPage.pdf();
    await printPage.close();
    await openNewDocument(app, toPdfFile('scan.pdf', scannedPdf));
    await scanText(app);

    await expect(getReviewCheckbox(app, 'Amount')).toContainText('€79.90');
  });

  test('an image without text says so', async ({ app }) => {
    await openNewDocument(app, await drawPaperImage([]));
    await app.tapButton('Scan text');

    await expect(app.getText(/^No text was found/)).toBeVisible();
  });

  test('a scan shows its progress and can be cancelled', async ({ app, context }) => {
    // The recogniser never finishes loading, so the scan is still running when it is cancelled.
    await context.route('**/generated/tesseract/**', () => {});
    await openNewDocument(app);
    await app.tapButton('Scan text');
    await expect(app.getByRole('progressbar', 'Reading the text')).toBeVisible();
    await app.tapButton('Cancel');

    await expect(app.getButton('Scan text')).toBeEnabled();
    await expect(app.getByRole('alert')).toBeHidden();
  });
});

test('a new bike starts from an invoice, which is attached', async ({ app, page }) => {
  await startFromInvoice(app);
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await app.tapButton('Apply selected');
  await app.fillFields({ Name: 'Tourer' });
  await app.tapSave();

  for (const text of [
    'Stevens',
    'WK48273916',
    '14 Mar 2024',
    '€1,278.90',
    'Zweirad Lindner GmbH',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
  await app.openSection('Documents');
  await expect(app.getRow('Purchase invoice')).toBeVisible();
});

test('the camera reads a frame number off the frame', async ({ app }) => {
  await app.tapButton('Add bike');
  await app.pickFiles(
    () => app.tapButton('Read the frame number with the camera'),
    await drawPaperImage([['WTU347K8829']]),
  );
  await waitForReview(app);
  await getReviewCheckbox(app, 'Frame number').click();
  await app.tapButton('Apply selected');

  await expect(app.getField('Frame number')).toHaveValue('WTU347K8829');
});
