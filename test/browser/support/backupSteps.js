import { mkdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from '@playwright/test';

export const FIXTURE_BACKUP = JSON.parse(
  readFileSync(path.join(__dirname, '../../fixtures/format-1/backup.json')),
);

/** From any tab. `file` is a path or `{ name, mimeType, buffer }`. */
async function pickImportFile(app, file) {
  await app.openTab('Settings');
  await app.pickFiles(() => app.tapRow(app.t('backup.import.label')), file);
}

export const pickBackup = (app, backup) =>
  pickImportFile(app, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(backup)),
  });

/** Picks a sparse file of 612 MB. */
export function pickLargeFile(app) {
  const { outputDir } = test.info();
  const filePath = path.join(outputDir, 'large.json');
  mkdirSync(outputDir, { recursive: true });
  writeFileSync(filePath, '');
  truncateSync(filePath, 612_000_000);
  return pickImportFile(app, filePath);
}

export async function importBackup(app, backup, mode) {
  await pickBackup(app, backup);
  await app.tapButton(app.t(`backup.${mode}.label`));
  await app.getText(app.t('backup.import.done')).waitFor();
}

/** Holds back the page's file reads until the returned function is called. */
export async function pauseFileReads({ page }) {
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    const resumption = new Promise((resolve) =>
      Object.assign(window, { resumeFileReads: resolve }),
    );
    Blob.prototype.arrayBuffer = function readWhenResumed() {
      return resumption.then(() => arrayBuffer.call(this));
    };
  });
  return () => page.evaluate(() => window.resumeFileReads());
}
