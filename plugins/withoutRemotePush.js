const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutFirebaseAutoInit = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const switchName of FIREBASE_SWITCHES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, switchName, 'false');
    }
    return modConfig;
  });

/** expo-notifications prepares every app for remote push. Reminders are local notifications. */
module.exports = function withoutRemotePush(config) {
  return withPlugins(config, [
    withoutPushEntitlement,
    withoutFirebaseAutoInit,
    [
      AndroidConfig.Permissions.withBlockedPermissions,
      ['com.google.android.c2dm.permission.RECEIVE'],
    ],
  ]);
};
