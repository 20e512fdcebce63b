import { createI18n } from '../../locales/createI18n';
import { buildPdf } from '../support/buildPdf';
import { buildJpeg, inspectImage } from '../support/images';
import {
  buildGarage,
  buildList,
  EXTREME_TEXT_GARAGE,
  listMarkers,
  MARKED_GARAGE,
} from '../support/reportGarages';
import { openExport } from './scenes/exports';
import { openBareBike, openEmptySection } from './scenes/openers';
import { expect, test } from './support/fixtures';
import { openGarage } from './support/openGarage';
import { capturePrintJob, exportPdf } from './support/printedPdf';

async function exportKind(app, kind) {
  await openExport(app, kind);
  return exportPdf(app);
}

const listImages = (pdf) => pdf.pages.flatMap((page) => page.images);

test('acceptance 9: the Transfer Dossier shows € and has no insurance section', async ({ app }) => {
  const notes = [{ kind: 'insurance', fields: { insurer: 'Nordrad', policyNumber: 'P-99173' } }];
  await openGarage(app, buildGarage({ bike: { purchasePrice: 3299 }, notes }));

  const { text } = await exportKind(app, 'transfer');

  expect(text).toContain('€3,299.00');
  expect(text.replaceAll(app.t('common.disclaimer'), '')).not.toMatch(/insur|Nordrad|P-99173/i);
});

test('no private marker reaches the Transfer Dossier', async ({ app }) => {
  await openGarage(app, MARKED_GARAGE);

  const { text, html } = await exportKind(app, 'transfer');

  expect(text).toContain('GZ61204733');
  expect(listMarkers(text + html)).toEqual([]);
});

test('the shared PDF follows the switches as they are now', async ({ app }) => {
  await openGarage(app, MARKED_GARAGE);
  await openExport(app, 'transfer');
  await app.tapRow('Optional contents');
  for (const label of ['Key number', 'Seller', 'Key number']) {
    await app.getByRole('switch', label).click();
  }
  await app.tapButton('Show preview');

  expect(listMarkers((await exportPdf(app)).text)).toEqual(['seller', 'vendor']);
});

test('after the Transfer Dossier, the editor marks the bike sold', async ({ app }) => {
  await openBareBike(app);
  await openExport(app, 'transfer');
  await capturePrintJob(app);
  await app.tapButton('Mark as sold');
  await app.tapSave();

  await expect(app.getByRole('heading', 'Brompton')).toBeVisible();
  await expect(app.getText('Sold')).toBeVisible();
});

test('leaving the editor after "Mark as sold" asks before the sale is dropped', async ({ app }) => {
  await openBareBike(app);
  await openExport(app, 'transfer');
  await capturePrintJob(app);
  await app.tapButton('Mark as sold');
  await app.getField('Sale price').waitFor();
  await app.tapButton('Back');

  await expect(app.getByRole('dialog', 'Discard changes?')).toBeVisible();
});

test('case 9: all 12 photos are in a PDF that is printed offline', async ({ app }) => {
  await openGarage(app, buildGarage({ photos: buildList(12, () => ({})) }));

  expect(listImages(await exportKind(app, 'full'))).toHaveLength(12);
});

test('case 3: a photo with orientation 6 is upright in the PDF', async ({ app }) => {
  await openEmptySection(app, 'Photos');
  await app.pickFiles(
    () => app.tapButton('Library'),
    await buildJpeg({ width: 4032, height: 3024, orientation: 6 }),
  );
  await app.getRow('Photo').waitFor();
  await app.goBack();

  const { content } = await exportKind(app, 'full');

  const firstJpeg = content.subarray(content.indexOf('ffd8ffe0', 0, 'hex'));
  expect(await inspectImage(firstJpeg)).toMatchObject({
    width: 585,
    height: 780,
    markedCorner: 'topRight',
  });
});

test('an unreadable photo is left out with a warning', async ({ app }) => {
  await openGarage(app, buildGarage({ photos: [{}] }), Buffer.from('not an image'));

  expect(listImages(await exportKind(app, 'full'))).toEqual([]);
  await expect(app.getText(app.t('exports.warnings.unreadableFiles'))).toBeVisible();
});

test('currency symbols and umlauts are set in the bundled font', async ({ app }) => {
  const services = ['EUR', 'GBP', 'PLN'].map((currency) => ({
    cost: 5,
    currency,
    workshop: 'Größe Łódź',
  }));
  await openGarage(app, buildGarage({ services }));

  const { text, content } = await exportKind(app, 'full');

  for (const expectedText of ['€5.00', '£5.00', 'zł 5.00', 'Größe Łódź']) {
    expect(text).toContain(expectedText);
  }
  expect(new Set(content.toString('latin1').match(/(?<=\/FontName \/\w+\+)\w+/g))).toEqual(
    new Set(['Inter']),
  );
});

test('HTML in a field is printed as text', async ({ app }) => {
  const marks = '</template><script>alert(1)</script><img data-image="x"> &amp; $& {{name}}';
  await openGarage(app, buildGarage({ bike: { marks } }));

  expect((await exportKind(app, 'full')).text).toContain(marks);
});

test.describe('a German app on a US device', () => {
  test.use({ locale: 'en-US' });

  test('prints German words and US amounts on Letter paper', async ({ app }) => {
    await app.open();
    await app.addBike({ name: 'Commuter', purchasePrice: '€1,299.50' });
    await app.goBack();
    await app.changeSetting('language', app.t('settings.language.de'));
    app.t = createI18n('de').t;
    await app.openTab('Garage');
    await app.tapRow('Commuter');

    const { pages } = await exportKind(app, 'transfer');

    expect(pages).toMatchObject([
      { size: { width: 612, height: 792 }, text: expect.stringContaining('Kaufpreis €1,299.50') },
    ]);
  });
});

test.describe('a Report with a PDF invoice', () => {
  const garage = buildGarage({
    documents: [{ fileUri: 'invoice.pdf', mimeType: 'application/pdf' }],
    incidents: [{}],
  });

  test('has each page of the invoice on a page of its own', async ({ app }) => {
    await openGarage(app, garage, buildPdf([{ lines: ['Invoice'] }, { lines: ['Terms'] }]));

    const { pages } = await exportKind(app, 'report');

    expect(pages.map((page) => page.images.length)).toEqual([0, 1, 1]);
  });

  test('attaches ten pages of a longer invoice, with a warning', async ({ app }) => {
    await openGarage(app, garage, buildPdf(buildList(11, () => ({ height: 100 }))));

    expect(listImages(await exportKind(app, 'report'))).toHaveLength(10);
    await expect(app.getText('Only the first 10 pages of a document are attached.')).toBeVisible();
  });

  test('is made without a locked invoice, with a warning', async ({ app }) => {
    await openGarage(app, garage, buildPdf([{}], { isLocked: true }));

    expect((await exportKind(app, 'report')).pages).toHaveLength(1);
    await expect(app.getText(app.t('exports.warnings.unreadableFiles'))).toBeVisible();
  });
});

test('a preview that loads while hidden is laid out once it is shown', async ({ app, page }) => {
  await openGarage(app, buildGarage({ services: buildList(60, () => ({})) }));
  const hidingStyle = await page.addStyleTag({ content: 'iframe { display: none }' });
  await openExport(app, 'full');
  await page
    .frameLocator('iframe')
    .locator('.pages')
    .evaluate(() => document.fonts.ready);
  await hidingStyle.evaluate((style) => style.remove());

  expect((await exportPdf(app)).overflows).toEqual([]);
});

for (const kind of ['full', 'transfer', 'timeline', 'report']) {
  test(`extreme text overflows no page of kind ${kind}`, async ({ app }) => {
    await openGarage(app, EXTREME_TEXT_GARAGE);

    const { overflows, pages, layoutPageCount } = await exportKind(app, kind);

    expect(overflows).toEqual([]);
    expect(pages).toHaveLength(layoutPageCount);
  });
}
