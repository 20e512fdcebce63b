import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import packageLock from '../../package-lock.json';
import { ROOT_DIRECTORY } from '../../scripts/support/directories';

export const runExpoCli = (cliArguments, { cloudScanEndpoint = '' } = {}) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      HEADBADGE_CLOUD_SCAN_ENDPOINT: cloudScanEndpoint,
    },
  });

/** Evaluates app.config.js with its plugins, without writing native projects. */
export function introspectPhoneConfig(options) {
  const config = JSON.parse(runExpoCli(['config', '--type', 'introspect', '--json'], options));
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, ...ios };
}

export const readManifest = async (manifestPath) =>
  (await XML.readXMLAsync({ path: manifestPath })).manifest;

/** Reads the manifests that Gradle merges in from npm packages, which introspection omits. */
export function readLibraryManifests() {
  const manifestPaths = Object.keys(packageLock.packages)
    .map((packagePath) =>
      path.join(ROOT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
  return Promise.all(manifestPaths.map(readManifest));
}

const getName = (element) => element.$['android:name'];

export const listRemovedNames = (elements) =>
  elements.filter((element) => element.$['tools:node'] === 'remove').map(getName);

/** Lists the permissions of `manifests` after merging, sorted and without the common prefix. */
export function listMergedPermissions(manifests) {
  const elements = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const removedNames = listRemovedNames(elements);
  return [...new Set(elements.map(getName))]
    .filter((name) => !removedNames.includes(name))
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}
