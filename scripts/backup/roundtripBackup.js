// Imports IN into an empty scratch store with the app's own code, and exports that store to OUT.
import { copyFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { UserFacingError } from '../../domain/errors';
import { createI18n } from '../../locales/createI18n';
import { exportBackup } from '../../storage/backup/exportBackup';
import { importBackup } from '../../storage/backup/importBackup';
import { inspectBackup } from '../../storage/backup/inspectBackup';
import { openStore } from '../../storage/recordStore';
import { createNodeFiles } from './nodeFiles';
import { runInScratchDirectory } from './runInScratchDirectory';

async function roundtripBackup(directory) {
  // npm runs scripts in the project root; INIT_CWD is where the command was typed.
  const paths = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '', path));
  if (paths.length !== 2) throw new Error('Usage: npm run --silent backup:roundtrip -- IN OUT');
  const [inputPath, outputPath] = paths;
  const files = createNodeFiles(directory);

  const backup = await inspectBackup(files, inputPath);
  await importBackup({ store: await openStore(files), files }, backup, 'replace');
  // Opening the store again makes the export read from disk, as after a restart.
  const { uri } = await exportBackup(
    { store: await openStore(files), files },
    { settings: backup.settings, fileName: 'backup.json' },
  );
  await copyFile(uri, outputPath);
}

runInScratchDirectory(roundtripBackup).catch((error) => {
  const { t } = createI18n('en');
  console.error(
    error instanceof UserFacingError ? t(error.messageKey, error.messageValues) : error.message,
  );
  process.exitCode = 1;
});
