import { colors } from '../../../constants/theme';
import germanTexts from '../../../locales/native/de.json';
import { version } from '../../../package.json';
import {
  introspectPhoneConfig,
  listMergedPermissions,
  listRemovedNames,
  readLibraryManifests,
} from '../../support/phoneConfig';

const OFFLINE_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const listReleasePermissions = async ({ manifest }) =>
  listMergedPermissions([manifest, ...(await readLibraryManifests())]);

const listUsageDescriptionKeys = (infoPlist) =>
  Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

describe('a build without a cloud endpoint', () => {
  let build;
  beforeAll(() => {
    build = introspectPhoneConfig();
  });

  test('case 12: Android drops the INTERNET permission that libraries declare', async () => {
    expect(listMergedPermissions(await readLibraryManifests())).toContain('INTERNET');
    expect(await listReleasePermissions(build)).not.toContain('INTERNET');
  });

  test('Android has exactly the documented permissions', async () => {
    expect(await listReleasePermissions(build)).toEqual(OFFLINE_PERMISSIONS);
  });

  test('the storage permission ends at Android 9', () => {
    expect(build.manifest['uses-permission']).toContainEqual({
      $: expect.objectContaining({
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '28',
      }),
    });
  });

  test('Android excludes the app from its cloud backup', () => {
    expect(build.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('Firebase Messaging does not initialise itself', () => {
    expect(build.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  test('iOS has no push entitlement, and no other', () => {
    expect(build.entitlements).toEqual({});
  });

  test('iOS has no background mode', () => {
    expect(build.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('iOS has purpose texts only for the camera, photos and the APIs that expo-location links', () => {
    expect(listUsageDescriptionKeys(build.infoPlist)).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('every iOS permission text has a German translation', () => {
    expect(listUsageDescriptionKeys(germanTexts.ios)).toEqual(
      listUsageDescriptionKeys(build.infoPlist),
    );
  });

  test('the version is the one in package.json', () => {
    expect(build.infoPlist.CFBundleShortVersionString).toBe(version);
  });

  test('native colours equal the theme', () => {
    expect(build.config).toMatchObject({
      backgroundColor: colors.page,
      primaryColor: colors.accent,
      android: { adaptiveIcon: { backgroundColor: colors.navy } },
    });
  });
});

describe('a build with a cloud endpoint', () => {
  const cloudScanEndpoint = 'https://scan.example/v1';
  let build;
  beforeAll(() => {
    build = introspectPhoneConfig({ cloudScanEndpoint });
  });

  test('passes the endpoint to the app', () => {
    expect(build.config.extra.cloudScanEndpoint).toBe(cloudScanEndpoint);
  });

  test('adds the INTERNET permission and no other', async () => {
    expect(await listReleasePermissions(build)).toEqual(
      [...OFFLINE_PERMISSIONS, 'INTERNET'].sort(),
    );
  });

  test('case 12: the components that upload ML Kit metrics are removed', () => {
    const [{ service, receiver }] = build.manifest.application;
    expect(listRemovedNames([...service, ...receiver])).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });
});
