import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './App';
import { createCloudOcrEngine } from './dev/local/cloudOcrEngine';
import { createDeviceOcrEngine } from './dev/local/deviceOcrEngine';
import { createLocalEntitlements } from './dev/local/entitlements';
import { createLocalNotifier } from './dev/local/notifier';
import { createDeviceAssets } from './device/assets';
import { createDeviceFiles } from './device/files';
import { createDeviceImages } from './device/images';
import { createDeviceLocation } from './device/location';
import { createDevicePickers } from './device/pickers';
import { createDevicePrinter } from './device/printer';
import { createDeviceSharing } from './device/sharing';
import { createDeviceSystem } from './device/system';
import { WebPage } from './device/WebPage';

const files = createDeviceFiles();
const sharing = createDeviceSharing();
const platform = {
  assets: createDeviceAssets(),
  cloudOcr: createCloudOcrEngine(Constants.expoConfig.extra.cloudScanEndpoint, files),
  deviceOcr: createDeviceOcrEngine(),
  entitlements: createLocalEntitlements(),
  files,
  images: createDeviceImages(),
  keyValueStore: AsyncStorage,
  location: createDeviceLocation(),
  notifier: createLocalNotifier(),
  pickers: createDevicePickers(),
  printer: createDevicePrinter({ files, sharing }),
  sharing,
  system: createDeviceSystem(),
  WebPage,
};

export function PhoneApp() {
  return <App platform={platform} />;
}

registerRootComponent(PhoneApp);
