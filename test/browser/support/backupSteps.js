import { randomUUID } from 'node:crypto';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from '@playwright/test';

export const FIXTURE_BACKUP = JSON.parse(
  readFileSync(path.join(__dirname, '../../fixtures/format-1/backup.json')),
);

function writeTestFile(content) {
  const filePath = test.info().outputPath(`${randomUUID()}.json`);
  writeFileSync(filePath, content);
  return filePath;
}

async function pickImportFile(app, filePath) {
  await app.openTab('Settings');
  await app.pickFiles(() => app.tapRow(app.t('backup.import.label')), filePath);
}

export const pickBackup = (app, backup) =>
  pickImportFile(app, writeTestFile(JSON.stringify(backup)));

/** Picks a sparse file of 612 MB. */
export function pickLargeFile(app) {
  const filePath = writeTestFile('');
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
