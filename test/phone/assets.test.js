import { Asset } from 'expo-asset';
import { createDeviceAssets } from '../../device/assets';
import { writeCacheFile } from '../support/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../support/fakeExpoFileSystem'));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const ASSET_MODULE = 1;

// In an Android release build `uri` is a resource name, and only the download has a file.
beforeEach(() => {
  Asset.fromModule.mockReturnValue({
    uri: 'assets_generated_maptiles_17_11',
    localUri: null,
    downloadAsync: async () => ({ localUri: writeCacheFile('ExponentAsset-1.txt', 'Malmö') }),
  });
});

test('reads an asset as UTF-8 text', async () => {
  expect(await createDeviceAssets().readText(ASSET_MODULE)).toBe('Malmö');
});

test('reads an asset as base64', async () => {
  expect(await createDeviceAssets().readBase64(ASSET_MODULE)).toBe('TWFsbcO2');
});
