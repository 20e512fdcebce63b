import { Asset } from 'expo-asset';
import { readBlobAsBase64 } from './readBlobAsBase64';

async function fetchAsset(assetModule) {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Request for asset "${uri}" returned ${response.status}`);
  return response.blob();
}

export function createBrowserAssets() {
  return {
    readText: async (assetModule) => (await fetchAsset(assetModule)).text(),
    readBase64: async (assetModule) => readBlobAsBase64(await fetchAsset(assetModule)),
  };
}
