// The fixtures were written by format version 1. Never regenerate them: every later version of
// the app must still open them.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RECORD_TYPES } from '../../../domain/recordTypes';
import { createNodeFiles } from '../../../scripts/backup/nodeFiles';
import { runInScratchDirectory } from '../../../scripts/backup/runInScratchDirectory';
import { openStore } from '../../../storage/recordStore';
import { readGarage } from '../../support/completeGarage';
import { restoreIntoNewApp } from '../../support/storeSteps';

const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures/format-1');

const readStoredGarage = () =>
  runInScratchDirectory(async (directory) => {
    cpSync(join(FIXTURE_DIRECTORY, 'store'), directory, { recursive: true });
    const files = createNodeFiles(directory);
    return readGarage({ store: await openStore(files), files });
  });

const restoreFixture = async (fileName) =>
  readGarage(await restoreIntoNewApp(readFileSync(join(FIXTURE_DIRECTORY, fileName))));

test("a stored directory opens with records that fit today's schemas", async () => {
  const garage = await readStoredGarage();
  expect(Object.values(garage).flat()).toHaveLength(14);
  for (const [type, { schema }] of Object.entries(RECORD_TYPES)) {
    if (type !== 'scannedTexts') expect(garage[type]).toEqual(schema.array().parse(garage[type]));
  }
});

test('a backup restores the stored directory that it was made from', async () => {
  expect(await restoreFixture('backup.json')).toEqual(await readStoredGarage());
});

test('a backup with only the required fields imports', async () => {
  const garage = await restoreFixture('minimal-backup.json');
  expect(Object.values(garage).flat()).toHaveLength(10);
  expect(garage.documents).toMatchObject([{ fileUri: 'S2V0dGUgw7ZsZW4K', extraPages: [] }]);
});
