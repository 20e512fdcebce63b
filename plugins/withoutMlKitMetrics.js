const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TRANSPORT_COMPONENTS = [
  { tag: 'service', className: 'backends.TransportBackendDiscovery' },
  { tag: 'service', className: 'scheduling.jobscheduling.JobInfoSchedulerService' },
  { tag: 'receiver', className: 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver' },
];

/**
 * ML Kit has no switch for the usage metrics that it sends to Google on Android. This removes the
 * components that upload them, which matters when a cloud endpoint keeps the INTERNET permission.
 */
module.exports = function withoutMlKitMetrics(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { tag, className } of TRANSPORT_COMPONENTS) {
      const name = `${TRANSPORT_PACKAGE}.${className}`;
      application[tag] = [
        ...(application[tag] ?? []).filter((component) => component.$['android:name'] !== name),
        { $: { 'android:name': name, 'tools:node': 'remove' } },
      ];
    }
    return modConfig;
  });
};
