import { StorageFullError } from '../../../domain/errors';
import { importBackup } from '../../../storage/backup/importBackup';
import { deleteBike } from '../../../storage/deleteBike';
import { listReferencedPaths } from '../../../storage/unreferencedFiles';
import { COMPLETE_GARAGE, readGarage, saveGarage } from '../../support/completeGarage';
import { createTestStore } from '../../support/createTestStore';
import {
  createFilledApp,
  exportText,
  inspectContent,
  renameBike,
  restartApp,
} from '../../support/storeSteps';

const ADDITIONS = {
  bikes: [{ ...COMPLETE_GARAGE.bikes[1], id: 'cargo', coverPhotoId: 'box' }],
  photos: [
    { ...COMPLETE_GARAGE.photos[1], id: 'box', bikeId: 'cargo', fileUri: 'attachments/box.jpg' },
  ],
};

// Two generations are on disk, so that the next commit also prunes one.
async function createUsedApp() {
  const app = await createFilledApp();
  await renameBike(app, 'Tourer');
  return restartApp(app);
}

/** The backup has the local file names with other content, newer stamps, and one more bike. */
async function prepareImport(mode) {
  const otherApp = await createFilledApp((path) => `other content of ${path}`);
  await saveGarage(otherApp, ADDITIONS);
  const text = (await exportText(otherApp)).replaceAll('"updatedAt":"2026', '"updatedAt":"2027');
  const app = await createUsedApp();
  const backup = await inspectContent(app, text);
  return { app, run: () => importBackup(app, backup, mode) };
}

const SCENARIOS = {
  async 'the first save'() {
    const app = await createTestStore();
    return { app, run: () => saveGarage(app, ADDITIONS) };
  },
  async 'a save'() {
    const app = await createUsedApp();
    return { app, run: () => saveGarage(app, ADDITIONS) };
  },
  async 'deleting a bike'() {
    const app = await createUsedApp();
    const run = () =>
      app.store.runTransaction((transaction) => deleteBike(transaction, 'commuter'));
    return { app, run };
  },
  'a merge': () => prepareImport('merge'),
  'a replace': () => prepareImport('replace'),
};

// A stopped app changes nothing more, so its cleanup must fail too.
function stopApp(disk) {
  disk.onOperation = () => {
    throw new Error('The process has stopped');
  };
  disk.onOperation();
}

const FAULTS = {
  'the app stops': stopApp,
  'the write is torn'(disk, operation) {
    operation.applyPartially();
    stopApp(disk);
  },
  'the disk fills'(disk) {
    disk.freeBytes = 3;
  },
  'one I/O error occurs'() {
    throw new Error('EIO');
  },
};

/** Runs the scenario with `injectFault` at its file operation number `faultIndex`. */
async function runWithFault(scenarioName, faultIndex, injectFault) {
  const { app, run } = await SCENARIOS[scenarioName]();
  const { freeBytes, onOperation } = app.disk;
  let operationCount = 0;
  app.disk.onOperation = (operation) => {
    operationCount += 1;
    if (operationCount === faultIndex) injectFault(app.disk, operation);
  };
  const [{ reason: error }] = await Promise.allSettled([run()]);
  Object.assign(app.disk, { freeBytes, onOperation });
  return { app: await restartApp(app), error, operationCount };
}

// A fixed clock gives every run of a scenario the same stamps.
beforeAll(() => jest.useFakeTimers({ now: new Date('2026-06-01T12:00:00Z') }));
afterAll(() => jest.useRealTimers());

describe.each(Object.keys(SCENARIOS))('%s is all or nothing', (scenarioName) => {
  test.each(Object.keys(FAULTS))('when %s, at every file operation', async (faultName) => {
    const oldGarage = await readGarage((await SCENARIOS[scenarioName]()).app);
    const faultlessRun = await runWithFault(scenarioName, Infinity);
    const newGarage = await readGarage(faultlessRun.app);
    expect(newGarage).not.toEqual(oldGarage);

    for (let faultIndex = 1; faultIndex <= faultlessRun.operationCount; faultIndex += 1) {
      const { app, error } = await runWithFault(scenarioName, faultIndex, FAULTS[faultName]);
      await app.store.removeStaleFiles();
      const garage = await readGarage(app);
      expect(garage).toEqual(error ? oldGarage : newGarage);
      expect(app.store.hasRecovered()).toBe(false);
      if (error && faultName === 'the disk fills') expect(error).toBeInstanceOf(StorageFullError);

      const filePaths = Object.keys(garage).flatMap((type) =>
        listReferencedPaths(type, garage[type]),
      );
      expect(await app.files.listNames('attachments')).toHaveLength(filePaths.length);

      await saveGarage(app, { bikes: [{ ...COMPLETE_GARAGE.bikes[1], id: 'next' }] });
      const bikes = await (await restartApp(app)).store.getAll('bikes');
      expect(bikes).toHaveLength(garage.bikes.length + 1);
    }
  });
});
