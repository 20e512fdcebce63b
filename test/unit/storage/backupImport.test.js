import fc from 'fast-check';
import { createI18n } from '../../../locales/createI18n';
import { InvalidBackupError } from '../../../storage/backup/backupErrors';
import { importBackup } from '../../../storage/backup/importBackup';
import { planImport } from '../../../storage/backup/planImport';
import { CHUNK_BYTES } from '../../../storage/backup/streamBackupFile';
import { COMPLETE_GARAGE, readGarage, saveGarage } from '../../support/completeGarage';
import { createTestStore } from '../../support/createTestStore';
import {
  createFilledApp,
  exportText,
  importContent,
  inspectContent,
  listBikeNames,
  readDirectory,
  restoreIntoNewApp,
} from '../../support/storeSteps';

const NOW = '2026-06-01T12:00:00.000Z';
const LATER = '2026-06-02T12:00:00.000Z';
const cargoBike = { ...COMPLETE_GARAGE.bikes[1], id: 'cargo', name: 'Cargo' };
const { t } = createI18n('en');

let app;
let backupText;
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  app = await createFilledApp();
  backupText = await exportText(app);
});
afterEach(() => jest.useRealTimers());

/** Returns the backup with `changes` ({ 'bikes.0.name': value }). undefined removes a field. */
function editBackup(changes) {
  const backup = JSON.parse(backupText);
  for (const [path, value] of Object.entries(changes)) {
    const keys = path.split('.');
    const lastKey = keys.pop();
    keys.reduce((parent, key) => parent[key], backup)[lastKey] = value;
  }
  return JSON.stringify(backup);
}

describe('the first problem is named', () => {
  const describeProblem = (content) =>
    inspectContent(app, content).catch((error) => t(error.messageKey, error.messageValues));
  const namedFile = { 'photos.0.fileUri': 'a.jpg', 'files.0.name': 'a.jpg' };
  const unsizedFile = { ...namedFile, 'files.0.size': undefined };
  const DAMAGED_FILE = 'The attachment “a.jpg” is damaged or cut off';

  test.each([
    [{ bikes: undefined, photos: undefined }, 'bikes is missing'],
    [{ files: undefined }, 'files is missing'],
    [{ 'bikes.1.name': undefined }, 'bikes[1].name is missing'],
    [{ 'bikes.0.name': 'x'.repeat(501) }, 'bikes[0].name is too long'],
    [{ 'services.0.date': '2026-02-30' }, 'services[0].date has an invalid value'],
    [{ 'settings.unit': 'yd' }, 'look like this: km, mi'],
    [{ 'services.0.date': '01.02.2026' }, 'look like this: 2026-03-31'],
    [{ format: 'other' }, 'not a Headbadge backup'],
    [{ version: 2, bikes: undefined }, 'newer version'],
    [{ 'bikes.1.id': 'commuter' }, 'bikes[1].id repeats “commuter”'],
    [{ 'notes.0.bikeId': 'lost' }, 'notes[0].bikeId points to “lost”'],
    [{ 'items.0.checklistId': 'lost' }, 'items[0].checklistId points to “lost”'],
    [{ 'incidents.0.photoIds': ['side', 'lost'] }, 'incidents[0].photoIds points to “lost”'],
    [{ ...namedFile, files: [] }, 'The attachment “a.jpg” is missing'],
    [{ 'documents.0.extraPages.0.fileUri': 'b.jpg' }, 'The attachment “b.jpg” is missing'],
    [{ ...namedFile, 'files.1.id': 'side', 'files.1.name': 'a.jpg' }, 'more than once'],
    [{ ...namedFile, 'files.0.base64': 'AAAA' }, DAMAGED_FILE],
    [{ ...unsizedFile, 'files.0.base64': 'AAAAAA' }, DAMAGED_FILE],
    [{ ...unsizedFile, 'files.0.base64': 'AA*A' }, DAMAGED_FILE],
    [{ ...unsizedFile, 'files.0.base64': 'AA==AAAA' }, DAMAGED_FILE],
    [{ ...unsizedFile, 'files.0.base64': '' }, DAMAGED_FILE],
    [{ 'files.0.name': '../a.jpg' }, '“../a.jpg” leads out of'],
    [{ 'photos.0.fileUri': '/data/a.jpg' }, '“/data/a.jpg” leads out of'],
  ])('edit %#', async (changes, expected) => {
    expect(await describeProblem(editBackup(changes))).toContain(expected);
  });

  test.each([
    ['an empty file', () => '', 'not a Headbadge backup'],
    ['a JSON array', () => '[]', 'not a Headbadge backup'],
    ['a partial download', () => backupText.slice(0, -30), 'ends too early'],
    ['a missing comma', () => backupText.replace(',', ''), 'not valid JSON'],
    ['trailing text', () => `${backupText}x`, 'not valid JSON'],
    ['Latin-1 text', () => Buffer.from(backupText, 'latin1'), 'UTF-8'],
  ])('%s', async (_description, getContent, expected) => {
    expect(await describeProblem(getContent())).toContain(expected);
  });

  test('a large file of another kind is refused at its first chunk', async () => {
    const readBytes = jest.spyOn(app.files, 'readBytes');
    expect(await describeProblem('%PDF'.repeat(CHUNK_BYTES))).toContain('not a Headbadge backup');
    expect(readBytes).toHaveBeenCalledTimes(1);
  });
});

describe('generated damage', () => {
  test('a backup that is cut off anywhere is refused', async () => {
    const expectRefusal = (length) =>
      expect(inspectContent(app, backupText.slice(0, length))).rejects.toThrow(InvalidBackupError);
    await fc.assert(fc.asyncProperty(fc.nat(backupText.trim().length - 1), expectRefusal));
  });

  test('an edited backup is refused with a reason, or restores with all its files', async () => {
    async function importEdited(index, removedCount, insertedText) {
      const text =
        backupText.slice(0, index) + insertedText + backupText.slice(index + removedCount);
      const [{ value, reason }] = await Promise.allSettled([restoreIntoNewApp(text)]);
      if (reason) expect(reason).toBeInstanceOf(InvalidBackupError);
      else expect((await readGarage(value)).photos).toHaveLength(COMPLETE_GARAGE.photos.length);
    }
    const anyInsertion = fc.string({ unit: fc.constantFrom(...'"\\{}[],:0aü'), maxLength: 2 });
    await fc.assert(
      fc.asyncProperty(fc.nat(backupText.length), fc.nat(8), anyInsertion, importEdited),
      { numRuns: 300 },
    );
  });
});

describe('merge', () => {
  test.each([
    [LATER, 'Imported'],
    ['2026-06-01T08:00:00-05:00', 'Imported'],
    ['2026-06-01T13:00:00+02:00', 'Commuter'],
    [NOW, 'Commuter'],
    [undefined, 'Commuter'],
  ])('a record stamped %s leaves the name %s', async (updatedAt, expected) => {
    await importContent(
      app,
      editBackup({ 'bikes.0.name': 'Imported', 'bikes.0.updatedAt': updatedAt }),
      'merge',
    );
    expect(await listBikeNames(app)).toEqual([expected, 'Gravel']);
  });

  test('keeps the records that only one side has', async () => {
    const otherApp = await createTestStore();
    await saveGarage(otherApp, { bikes: [cargoBike] });
    await importContent(otherApp, backupText, 'merge');
    expect(await listBikeNames(otherApp)).toEqual(['Cargo', 'Commuter', 'Gravel']);
  });

  test('files and scanned text follow the record that wins', async () => {
    const { photos } = await readGarage(app);
    backupText = await exportText(await createFilledApp(() => 'new'));
    await importContent(
      app,
      editBackup({ 'documents.0.updatedAt': LATER, 'documents.0.ocrText': 'Total' }),
      'merge',
    );
    expect(await readGarage(app)).toMatchObject({
      photos,
      documents: [{ fileUri: btoa('new') }],
      scannedTexts: [{ ocrText: 'Total' }],
    });
  });

  test("a later reading from the backup advances the local bike's odometer", async () => {
    const reading = { id: 'may', bikeId: 'commuter', date: '2026-05-01', odometerKm: 2000 };
    await importContent(app, editBackup({ 'readings.1': reading }), 'merge');
    expect((await app.store.getAll('bikes'))[0].odometerKm).toBe(2000);
  });

  test('the same file a second time changes nothing', async () => {
    const text = editBackup({ 'bikes.2': cargoBike, 'photos.0.updatedAt': LATER });
    await importContent(app, text, 'merge');
    const storedFiles = readDirectory(app);
    await importContent(app, text, 'merge');
    expect(readDirectory(app)).toEqual(storedFiles);
  });
});

test('replace removes the records that only this device has', async () => {
  const expected = await readGarage(app);
  await saveGarage(app, { bikes: [cargoBike] });
  await importContent(app, backupText, 'replace');
  expect(await readGarage(app)).toEqual(expected);
});

test("another phone's notification ids are dropped", async () => {
  const { store } = await restoreIntoNewApp(editBackup({ 'reminders.0.notificationId': 'old' }));
  expect(await store.getAll('reminders')).toMatchObject([{ notificationId: null }]);
});

test('the plan counts what each mode would do', async () => {
  const text = editBackup({
    'bikes.2': cargoBike,
    'photos.0.updatedAt': LATER,
    'photos.1.updatedAt': LATER,
    'services.0.updatedAt': '2020-01-01T00:00:00Z',
    notes: [],
    parking: [],
    readings: undefined,
  });
  expect(await planImport(app.store, await inspectContent(app, text))).toMatchObject({
    merge: { addedCount: 1, updatedCount: 2 },
    replace: { removedCount: 3, revertedCount: 1 },
  });
});

test('replacing a record with an unstamped one counts as a possible loss', async () => {
  const backup = await inspectContent(app, editBackup({ 'services.0.updatedAt': undefined }));
  expect((await planImport(app.store, backup)).replace.revertedCount).toBe(1);
});

test('too little free space is said before anything is written', async () => {
  const backup = await inspectContent(app, backupText);
  Object.assign(app.disk, { freeBytes: 1000, onOperation: jest.fn() });
  await expect(importBackup(app, backup, 'replace')).rejects.toMatchObject({
    messageKey: 'backup.problems.notEnoughSpace',
  });
  expect(app.disk.onOperation).not.toHaveBeenCalled();
});
