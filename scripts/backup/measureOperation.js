// One measurement of benchmarkBackup.js, in a process of its own so that peak memory is its own.
// Usage: measureOperation.js OPERATION DIRECTORY BACKUP_PATH
import fs from 'node:fs';
import { join } from 'node:path';
import { exportBackup } from '../../storage/backup/exportBackup';
import { importBackup } from '../../storage/backup/importBackup';
import { inspectBackup } from '../../storage/backup/inspectBackup';
import { openStore } from '../../storage/recordStore';
import { createNodeFiles } from './nodeFiles';

const [operationName, directory, backupPath] = process.argv.slice(2);
const files = createNodeFiles(directory);

const OPERATIONS = {
  async streamedImport() {
    const backup = await inspectBackup(files, backupPath);
    await importBackup({ store: await openStore(files), files }, backup, 'replace');
  },
  async streamedExport() {
    const store = await openStore(files);
    await exportBackup({ store, files }, { settings: {}, fileName: 'export.json' });
  },
  baselineImport() {
    const { files: entries, ...records } = JSON.parse(fs.readFileSync(backupPath, 'utf8'));
    for (const { name, base64 } of entries) {
      fs.writeFileSync(join(directory, name), base64, 'base64');
    }
    fs.writeFileSync(join(directory, 'records.json'), JSON.stringify(records));
  },
  baselineExport() {
    const records = JSON.parse(fs.readFileSync(join(directory, 'records.json'), 'utf8'));
    const entries = records.photos.map(({ id, fileUri }) => ({
      id,
      name: fileUri,
      base64: fs.readFileSync(join(directory, fileUri), 'base64'),
    }));
    fs.writeFileSync(
      join(directory, 'export.json'),
      JSON.stringify({ ...records, files: entries }),
    );
  },
};

async function measureOperation() {
  const startBytes = process.memoryUsage.rss();
  const startTime = performance.now();
  await OPERATIONS[operationName]();
  const durationMs = performance.now() - startTime;
  const extraBytes = process.resourceUsage().maxRSS * 1024 - startBytes;
  console.log(JSON.stringify({ durationMs, extraBytes }));
}

measureOperation();
