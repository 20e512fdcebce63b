import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that the keyboard, or else the system bar, covers at the bottom of the window. */
export function useBottomInset() {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return Math.max(useSafeAreaInsets().bottom, keyboardHeight);
}
