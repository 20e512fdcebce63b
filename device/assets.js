import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

// In a release build downloadAsync uses no network: iOS returns the file in the app bundle, and
// Android copies the raw resource to the cache directory.
async function openAssetFile(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri);
}

export function createDeviceAssets() {
  return {
    readText: async (assetModule) => (await openAssetFile(assetModule)).text(),
    readBase64: async (assetModule) => (await openAssetFile(assetModule)).base64(),
  };
}
