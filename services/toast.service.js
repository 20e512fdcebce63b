import Toast from 'react-native-toast-message';
import { UserFacingError } from '../domain/errors';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

/** `action` is `{ labelKey, onPress }`, such as an undo. */
export function showSuccessToast(messageKey, { messageValues, action } = {}) {
  Toast.show({
    type: 'success',
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { messageKey, messageValues, action },
  });
}

/** Returns the `{ messageKey, messageValues }` that describe `error` to the user. */
export const getErrorMessage = (error) =>
  error instanceof UserFacingError
    ? { messageKey: error.messageKey, messageValues: error.messageValues }
    : { messageKey: 'common.errors.unexpected' };

export function showErrorToast(error) {
  Toast.show({ type: 'error', visibilityTime: LONG_DURATION_MS, props: getErrorMessage(error) });
}
