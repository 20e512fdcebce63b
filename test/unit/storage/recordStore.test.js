import { StorageFullError } from '../../../domain/errors';
import { RECORD_TYPES } from '../../../domain/recordTypes';
import { deleteBike } from '../../../storage/deleteBike';
import { getThumbnailPath } from '../../../storage/paths';
import { COMPLETE_GARAGE, readGarage, saveGarage } from '../../support/completeGarage';
import {
  createFilledApp,
  listBikeNames,
  readDirectory,
  renameBike,
  restartApp,
} from '../../support/storeSteps';

const [coverPhoto, otherBikePhoto] = COMPLETE_GARAGE.photos;
const newPhoto = { ...coverPhoto, id: 'new', fileUri: 'attachments/new.jpg' };

let app;
beforeEach(async () => {
  app = await restartApp(await createFilledApp());
});

const runTransaction = (applyChanges) => app.store.runTransaction(applyChanges);

test('the test garage has every record type', () => {
  expect(Object.keys(COMPLETE_GARAGE).sort()).toEqual(Object.keys(RECORD_TYPES).sort());
});

describe('reading', () => {
  test('a type is read once, when first asked for', async () => {
    const readText = jest.spyOn(app.files, 'readText');
    await Promise.all([app.store.getAll('bikes'), app.store.getAll('bikes')]);
    expect(readText.mock.calls).toEqual([['records/bikes-1.json']]);
  });

  test('an array keeps its identity while other types change', async () => {
    const photos = await app.store.getAll('photos');
    await renameBike(app, 'Tourer');
    expect(await app.store.getAll('photos')).toBe(photos);
  });

  test('a field added to a schema gets its default in older records', async () => {
    const { customFields, ...olderBike } = (await app.store.getAll('bikes'))[0];
    await runTransaction((transaction) => transaction.restore('bikes', olderBike));
    const [bike] = await (await restartApp(app)).store.getAll('bikes');
    expect(bike).toEqual({ ...olderBike, customFields });
  });

  test('a listener gets the changed types until it unsubscribes', async () => {
    const listener = jest.fn();
    const unsubscribe = app.store.subscribe(listener);
    await renameBike(app, 'Tourer');
    const bikes = await app.store.getAll('bikes');
    unsubscribe();
    await renameBike(app, 'Racer');
    expect(listener.mock.calls).toEqual([[{ bikes }]]);
  });
});

describe('a transaction', () => {
  test('sees its own writes before anybody else does', async () => {
    const counts = await runTransaction(async (transaction) => {
      await transaction.remove('notes', 'policy');
      const ownNotes = await transaction.getByBike('notes', 'commuter');
      return [ownNotes.length, (await app.store.getAll('notes')).length];
    });
    expect(counts).toEqual([0, 1]);
  });

  test('leaves no record or file when one of its records is invalid', async () => {
    const storedFiles = readDirectory(app);
    const garage = { photos: [newPhoto], bikes: [{ id: 'nameless' }] };
    await expect(saveGarage(app, garage)).rejects.toThrow('name');
    expect(readDirectory(app)).toEqual(storedFiles);
  });

  test('rejects with StorageFullError on a full disk and changes nothing', async () => {
    app.disk.freeBytes = 10;
    await expect(renameBike(app, 'Tourer')).rejects.toThrow(StorageFullError);
    expect(await listBikeNames(app)).toEqual(['Commuter', 'Gravel']);
  });

  test('cannot overwrite a stored file', async () => {
    const storedFiles = readDirectory(app);
    const garage = { photos: [{ ...coverPhoto, id: 'new' }] };
    await expect(saveGarage(app, garage, () => 'other')).rejects.toThrow('already exists');
    expect(readDirectory(app)).toEqual(storedFiles);
  });

  test('cannot add a record to a bike that was deleted meanwhile', async () => {
    runTransaction((transaction) => deleteBike(transaction, 'commuter'));
    await expect(saveGarage(app, { photos: [newPhoto] })).rejects.toThrow('bikeId "commuter"');
  });

  test('cannot remove a checklist and keep its items', async () => {
    const removal = runTransaction((transaction) => transaction.remove('checklists', 'tour'));
    await expect(removal).rejects.toThrow('checklistId "tour"');
  });

  test('cannot overwrite what another store on the same files has committed', async () => {
    await renameBike(await restartApp(app), 'Tourer');
    await expect(renameBike(app, 'Racer')).rejects.toThrow('superseded');
    expect(await listBikeNames(await restartApp(app))).toEqual(['Tourer', 'Gravel']);
  });

  test('a hundred overlapping saves lose none', async () => {
    const appendItem = async (transaction) => {
      const order = (await transaction.getAll('items')).length;
      await transaction.put('items', { ...COMPLETE_GARAGE.items[0], id: `item-${order}`, order });
    };
    await Promise.all(Array.from({ length: 100 }, () => runTransaction(appendItem)));
    expect(await (await restartApp(app)).store.getAll('items')).toHaveLength(101);
  });
});

describe('cleanup', () => {
  test('deleting a bike leaves only the records of other bikes', async () => {
    await runTransaction((transaction) => deleteBike(transaction, 'commuter'));
    const records = Object.values(await readGarage(await restartApp(app))).flat();
    expect(records.map((record) => record.id)).toEqual(['gravel', 'trail']);
  });

  test('deleting a bike removes its files and thumbnails', async () => {
    await app.files.writeText(getThumbnailPath(coverPhoto.fileUri), 'thumbnail');
    await runTransaction((transaction) => deleteBike(transaction, 'commuter'));
    const paths = Object.keys(readDirectory(app)).filter((path) => !path.startsWith('records/'));
    expect(paths).toEqual([otherBikePhoto.fileUri]);
  });

  test('a file stays while another record names it', async () => {
    await runTransaction(async (transaction) => {
      await transaction.update('documents', 'invoice', { fileUri: otherBikePhoto.fileUri });
    });
    await runTransaction((transaction) => transaction.remove('photos', otherBikePhoto.id));
    expect(await app.files.exists(otherBikePhoto.fileUri)).toBe(true);
  });

  test('only the last two generations are kept', async () => {
    for (const name of ['Tourer', 'Racer', 'Cruiser']) await renameBike(app, name);
    const names = await app.files.listNames('records');
    expect(names.filter((name) => /^(bikes|manifest).*json$/.test(name)).sort()).toEqual([
      'bikes-3.json',
      'bikes-4.json',
      'manifest-3.json',
      'manifest-4.json',
    ]);
  });

  test('removeStaleFiles removes an orphan attachment and nothing else', async () => {
    const storedFiles = readDirectory(app);
    await app.files.writeText('attachments/orphan.jpg', 'pixels');
    await app.store.removeStaleFiles();
    expect(readDirectory(app)).toEqual(storedFiles);
  });

  test('removeStaleFiles spares the file of a running transaction', async () => {
    let sweep;
    await runTransaction(async (transaction) => {
      await transaction.addFile(await app.files.resolveUri(coverPhoto.fileUri), newPhoto.fileUri);
      sweep = app.store.removeStaleFiles();
      await new Promise(setImmediate);
      await transaction.put('photos', newPhoto);
    });
    await sweep;
    expect(await app.files.exists(newPhoto.fileUri)).toBe(true);
  });
});
