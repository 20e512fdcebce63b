import * as Location from 'expo-location';
import { createDeviceLocation } from '../../device/location';
import { PermissionDeniedError } from '../../domain/errors';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const COORDS = { latitude: 48.1374, longitude: 11.5755, accuracy: 12 };
const { getCurrentFix } = createDeviceLocation();

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDS });
});

test('returns the coordinates and their accuracy', async () => {
  expect(await getCurrentFix()).toEqual({ lat: 48.1374, lng: 11.5755, accuracyM: 12 });
});

test('reads an accuracy of 0 as unknown', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...COORDS, accuracy: 0 } });
  expect((await getCurrentFix()).accuracyM).toBeNull();
});

test('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await expect(getCurrentFix()).rejects.toThrow(PermissionDeniedError);
});

test('reports location as switched off, although iOS then also denies the permission', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await expect(getCurrentFix()).rejects.toMatchObject({ messageKey: 'parking.errors.switchedOff' });
});

test('reports that the system found no position', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
  await expect(getCurrentFix()).rejects.toMatchObject({ messageKey: 'parking.errors.noFix' });
});

test('times out after 20 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const outcomes = Promise.allSettled([getCurrentFix()]);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await outcomes).toMatchObject([{ reason: { messageKey: 'parking.errors.timedOut' } }]);
});

test('does not count the permission prompt towards the timeout', async () => {
  Location.requestForegroundPermissionsAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve({ status: 'granted' }), 60_000)),
  );
  const fix = getCurrentFix();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await fix).toMatchObject({ lat: COORDS.latitude });
});
