import { previewScenes } from './scenes/exports';
import { AppDriver } from './support/AppDriver';
import { findUntranslatedText } from './support/findUntranslatedText';
import { expect, test } from './support/fixtures';
import { exportPdf } from './support/printedPdf';

test('acceptance 12: choosing German on an English device turns the screens and PDFs German', async ({
  app,
  page,
}) => {
  await app.open();
  await app.changeSetting('language', 'German (Deutsch)');
  await expect(app.getByRole('heading', 'Einstellungen')).toBeVisible();

  const germanApp = new AppDriver(page, 'de');
  await germanApp.restart();
  await germanApp.addBike({ name: 'Pendelrad', purchaseDate: '1.3.2024' });
  await expect(app.getText('1. März 2024')).toBeVisible();
  await germanApp.tapRow('Gesamtdossier (PDF)');
  const { text } = await exportPdf(germanApp);

  expect(text).toContain('1. März 2024');
  expect(findUntranslatedText(text)).toEqual([]);
});

test('the language check finds English text and unresolved keys', () => {
  expect(findUntranslatedText('Speichern Cancel garage.xyz')).toEqual(['cancel', 'garage.xyz']);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  for (const [sceneName, openPreview] of Object.entries(previewScenes)) {
    test(`acceptance 12: the PDF of ${sceneName} is German`, async ({ app }) => {
      await openPreview(app);
      const { text } = await exportPdf(app);

      expect(text).toContain('dient nur der Dokumentation');
      expect(findUntranslatedText(text)).toEqual([]);
    });
  }
});
