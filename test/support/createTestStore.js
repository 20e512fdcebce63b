import { createDeviceFiles } from '../../device/files';
import { openStore } from '../../storage/recordStore';
import { mountNewDisk } from './fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeExpoFileSystem'));

/** Opens an empty store on the phone's Files over a new fake disk. `disk.freeBytes = 0` fills it. */
export async function createTestStore() {
  const disk = mountNewDisk();
  const files = createDeviceFiles();
  return { store: await openStore(files), files, disk };
}
