import { archiveDamagedStore } from '../../../storage/archiveDamagedStore';
import { DamagedDataError, NewerDataError } from '../../../storage/storeErrors';
import { COMPLETE_GARAGE, readGarage, saveGarage } from '../../support/completeGarage';
import {
  createFilledApp,
  listBikeNames,
  readDirectory,
  renameBike,
  restartApp,
} from '../../support/storeSteps';

const DAMAGES = {
  deleted: (files, path) => files.remove(path),
  emptied: (files, path) => files.writeText(path, ''),
  'cut off': async (files, path) =>
    files.writeText(path, (await files.readText(path)).slice(0, 30)),
  'replaced by []': (files, path) => files.writeText(path, '[]'),
  'replaced by null': (files, path) => files.writeText(path, 'null'),
};

async function damageBothCopies({ files }, name, damage = DAMAGES.emptied) {
  await damage(files, `records/${name}`);
  await damage(files, `records/${name}.mirror`);
}

let app;
beforeEach(async () => {
  app = await createFilledApp();
});

describe('one damaged file', () => {
  test.each(Object.keys(DAMAGES))('no record is lost when any one file is %s', async (name) => {
    const expected = await readGarage(app);
    for (const fileName of await app.files.listNames('records')) {
      const path = `records/${fileName}`;
      const text = await app.files.readText(path);
      await DAMAGES[name](app.files, path);
      expect(await readGarage(await restartApp(app))).toEqual(expected);
      await app.files.writeText(path, text);
    }
  });

  test('listeners hear of a recovery during a lazy load', async () => {
    await DAMAGES.emptied(app.files, 'records/notes-1.json');
    const { store } = await restartApp(app);
    const recoveryStates = [store.hasRecovered()];
    store.subscribe(() => recoveryStates.push(store.hasRecovered()));
    await store.getAll('notes');
    expect(recoveryStates).toEqual([false, true]);
  });

  test('the file is repaired, so only one launch reports it', async () => {
    await DAMAGES.emptied(app.files, 'records/manifest-1.json');
    const launches = [await restartApp(app), await restartApp(app)];
    expect(launches.map(({ store }) => store.hasRecovered())).toEqual([true, false]);
  });
});

describe.each(['manifest-2.json', 'photos-2.json'])('both copies of the latest %s', (fileName) => {
  const newPhoto = { ...COMPLETE_GARAGE.photos[0], id: 'new', fileUri: 'attachments/new.jpg' };
  let previousGarage;

  beforeEach(async () => {
    previousGarage = await readGarage(app);
    const renamedBike = { ...COMPLETE_GARAGE.bikes[0], name: 'Tourer' };
    await saveGarage(app, { bikes: [renamedBike], photos: [newPhoto] });
    await damageBothCopies(app, fileName);
    app = await restartApp(app);
    await readGarage(app);
  });

  test('every type falls back to the commit before, and the store says so', async () => {
    expect(await readGarage(app)).toEqual(previousGarage);
    expect(app.store.hasRecovered()).toBe(true);
  });

  test('saving works again', async () => {
    await renameBike(app, 'Racer');
    expect(await listBikeNames(await restartApp(app))).toEqual(['Racer', 'Gravel']);
  });

  test('the attachment of the lost commit is never swept', async () => {
    await (await restartApp(app)).store.removeStaleFiles();
    expect(await app.files.exists(newPhoto.fileUri)).toBe(true);
  });
});

test('a transaction that read records which were then rolled back does not commit', async () => {
  await saveGarage(app, { notes: COMPLETE_GARAGE.notes });
  await damageBothCopies(app, 'notes-2.json');
  const save = (await restartApp(app)).store.runTransaction(async (transaction) => {
    await transaction.update('bikes', 'commuter', { name: 'Tourer' });
    await transaction.getAll('notes');
  });
  await expect(save).rejects.toThrow('rolled back');
});

describe('damage beyond recovery', () => {
  test.each([
    ['an unreadable manifest', () => damageBothCopies(app, 'manifest-1.json')],
    ['a deleted manifest', () => damageBothCopies(app, 'manifest-1.json', DAMAGES.deleted)],
    ['an unreadable table', () => damageBothCopies(app, 'bikes-1.json')],
    ['attachments without records', () => app.files.remove('records')],
  ])('%s is refused and left untouched', async (_description, applyDamage) => {
    await applyDamage();
    const storedFiles = readDirectory(app);
    await expect(restartApp(app).then(readGarage)).rejects.toThrow(DamagedDataError);
    expect(readDirectory(app)).toEqual(storedFiles);
  });

  test('the sweep keeps the attachments of an unreadable table', async () => {
    await damageBothCopies(app, 'documents-1.json');
    await (await restartApp(app)).store.removeStaleFiles();
    expect(await app.files.listNames('attachments')).toHaveLength(4);
  });

  test('archiveDamagedStore keeps every file and lets an empty store open', async () => {
    await damageBothCopies(app, 'manifest-1.json');
    const contents = Object.values(readDirectory(app)).sort();
    await archiveDamagedStore(app.files);
    expect(await listBikeNames(await restartApp(app))).toEqual([]);
    expect(Object.values(readDirectory(app)).sort()).toEqual(contents);
  });
});

test('data from a newer format version is refused and left untouched', async () => {
  await app.files.writeText('records/manifest-2.json', '{"formatVersion":2}');
  const storedFiles = readDirectory(app);
  await expect(restartApp(app)).rejects.toThrow(NewerDataError);
  expect(readDirectory(app)).toEqual(storedFiles);
});
