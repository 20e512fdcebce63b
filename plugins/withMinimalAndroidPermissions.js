const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const INTERNET = 'android.permission.INTERNET';
const WRITE_EXTERNAL_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system's photo and document pickers need no permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  // Launcher badges, from ShortcutBadger in expo-notifications. The app sets no badge.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Declares permission `name` so that it overrides the entries of lower-priority manifests. */
function replacePermission({ manifest }, name, attributes) {
  const otherPermissions = (manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== name,
  );
  manifest['uses-permission'] = [
    ...otherPermissions,
    { $: { 'android:name': name, ...attributes, 'tools:node': 'replace' } },
  ];
}

// expo-image-picker refuses to open the camera without this permission up to Android 9 (API 28).
const withLegacyCameraStorage = (config) =>
  withAndroidManifest(config, (modConfig) => {
    replacePermission(modConfig.modResults, WRITE_EXTERNAL_STORAGE, {
      'android:maxSdkVersion': '28',
    });
    return modConfig;
  });

// Debug builds load their JavaScript from Metro. Expo has no mod for a build type's manifest.
async function addInternetToDebugManifests(modConfig) {
  const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
  for (const buildType of DEBUG_BUILD_TYPES) {
    const manifestPath = path.join(sourceDirectory, buildType, 'AndroidManifest.xml');
    const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    replacePermission(androidManifest, INTERNET);
    await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, androidManifest);
  }
  return modConfig;
}

/** Removes the permissions that no action needs. INTERNET serves only the cloud scan. */
module.exports = function withMinimalAndroidPermissions(config) {
  const blockedPermissions = config.extra.cloudScanEndpoint
    ? UNUSED_PERMISSIONS
    : [...UNUSED_PERMISSIONS, INTERNET];
  return withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, blockedPermissions],
    withLegacyCameraStorage,
    [withDangerousMod, ['android', addInternetToDebugManifests]],
  ]);
};
