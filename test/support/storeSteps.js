import { exportBackup } from '../../storage/backup/exportBackup';
import { importBackup } from '../../storage/backup/importBackup';
import { inspectBackup } from '../../storage/backup/inspectBackup';
import { openStore } from '../../storage/recordStore';
import { COMPLETE_GARAGE, saveGarage } from './completeGarage';
import { createTestStore } from './createTestStore';

export const SETTINGS = { language: 'de', currency: 'CHF', unit: 'mi', cloudOcrEnabled: false };

/** Returns an `app`, `{ store, files, disk }`, that holds COMPLETE_GARAGE. */
export async function createFilledApp(getContent) {
  const app = await createTestStore();
  await saveGarage(app, COMPLETE_GARAGE, getContent);
  return app;
}

export const restartApp = async (app) => ({ ...app, store: await openStore(app.files) });

export const renameBike = ({ store }, name) =>
  store.runTransaction((transaction) => transaction.update('bikes', 'commuter', { name }));

export const listBikeNames = async ({ store }) =>
  (await store.getAll('bikes')).map((bike) => bike.name);

/** Returns { relative path: content } for the files below `directoryPath` on the fake disk. */
export function readDirectory({ disk }, directoryPath = disk.documentPath) {
  const paths = [...disk.entries.keys()].filter(
    (path) => disk.isFile(path) && path.startsWith(directoryPath),
  );
  return Object.fromEntries(
    paths.map((path) => [
      path.slice(directoryPath.length + 1),
      disk.readFile(path).toString('latin1'),
    ]),
  );
}

export const exportApp = (app, progressOptions) =>
  exportBackup(app, { settings: SETTINGS, fileName: 'backup.json' }, progressOptions);

export async function exportText(app) {
  const { uri } = await exportApp(app);
  return Buffer.from(await app.files.readBase64(uri), 'base64').toString();
}

/** `content` is a string or Buffer. */
export async function inspectContent({ files }, content) {
  const base64 = Buffer.from(content).toString('base64');
  return inspectBackup(files, await files.writeTemporaryFile('backup.json', base64, 'base64'));
}

export const importContent = async (app, content, mode) =>
  importBackup(app, await inspectContent(app, content), mode);

export async function restoreIntoNewApp(content) {
  const app = await createTestStore();
  await importContent(app, content, 'replace');
  return app;
}
