// The browser entry: the same App, with stand-ins for what a browser lacks.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../App';
import { createDeviceLocation } from '../device/location';
import { createDevicePickers } from '../device/pickers';
import { createBrowserAssets } from './browser/assets';
import { createBrowserFiles } from './browser/files';
import { createBrowserImages } from './browser/images';
import { createBrowserKeyValueStore } from './browser/keyValueStore';
import { createBrowserNotifier } from './browser/notifier';
import { createBrowserOcrEngine } from './browser/ocr/browserOcrEngine';
import { createBrowserPrinter } from './browser/printer';
import { createBrowserSharing } from './browser/sharing';
import { createBrowserSystem } from './browser/system';
import { WebPage } from './browser/WebPage';
import { createCloudOcrEngine } from './local/cloudOcrEngine';
import { createLocalEntitlements } from './local/entitlements';
import { seedSampleGarage } from './sample/seedSampleGarage';

/** `namespace` keeps each garage's files and settings apart from the others. */
function createBrowserPlatform(namespace) {
  const files = createBrowserFiles(namespace);
  return {
    assets: createBrowserAssets(),
    cloudOcr: createCloudOcrEngine(Constants.expoConfig.extra.cloudScanEndpoint, files),
    deviceOcr: createBrowserOcrEngine(),
    entitlements: createLocalEntitlements(),
    files,
    images: createBrowserImages(),
    keyValueStore: createBrowserKeyValueStore(namespace),
    location: createDeviceLocation(),
    notifier: createBrowserNotifier(namespace),
    pickers: createDevicePickers(),
    printer: createBrowserPrinter(),
    sharing: createBrowserSharing(),
    system: createBrowserSystem(),
    WebPage,
  };
}

async function startApp() {
  const sampleName = new URLSearchParams(window.location.search).get('sample');
  const isSample = sampleName !== null;
  const platform = createBrowserPlatform(isSample ? `headbadge-sample${sampleName}` : 'headbadge');
  if (isSample) await seedSampleGarage(platform, sampleName);

  registerRootComponent(() => <App platform={platform} />);
}

startApp();
