import * as Location from 'expo-location';
import { PermissionDeniedError, UserFacingError } from '../domain/errors';

const FIX_TIMEOUT_MS = 20_000;
const POSITION_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // Android would otherwise ask the user to turn on Google's network location. GPS is enough.
  mayShowUserSettingsDialog: false,
  // A browser would otherwise return a cached position of any age.
  maximumAge: 0,
};

const createLocationError = (reason, cause) =>
  new UserFacingError(`No location fix, reason "${reason}"`, {
    messageKey: `parking.errors.${reason}`,
    cause,
  });

// expo-location has no timeout option.
function getPositionWithTimeout() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createLocationError('timedOut')), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync(POSITION_OPTIONS)
      .then(resolve, (cause) => reject(createLocationError('noFix', cause)))
      .finally(() => clearTimeout(timer));
  });
}

export function createDeviceLocation() {
  async function getCurrentFix() {
    // This check comes first because iOS reports the permission as denied while location is off.
    if (!(await Location.hasServicesEnabledAsync())) throw createLocationError('switchedOff');
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== 'granted') throw new PermissionDeniedError('location');
    const { latitude, longitude, accuracy } = (await getPositionWithTimeout()).coords;
    // Android reports an unknown accuracy as 0.
    return { lat: latitude, lng: longitude, accuracyM: accuracy > 0 ? accuracy : null };
  }
  return { getCurrentFix };
}
