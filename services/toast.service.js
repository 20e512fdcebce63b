import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../domain/errors';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export function showSuccessToast(messageKey) {
  Toast.show({ type: 'success', visibilityTime: SHORT_DURATION_MS, props: { messageKey } });
}

export function showUndoToast(messageKey, onUndo, messageValues) {
  Toast.show({
    type: 'success',
    visibilityTime: LONG_DURATION_MS,
    props: { messageKey, messageValues, action: { labelKey: 'common.undo', onPress: onUndo } },
  });
}

export function showErrorToast(error) {
  Toast.show({ type: 'error', visibilityTime: LONG_DURATION_MS, props: getErrorMessage(error) });
}
