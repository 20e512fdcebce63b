import { StyleSheet } from 'react-native';
import { Spinner } from '../display/Spinner';
import { ScreenFrame } from './ScreenFrame';

/** Shown until a screen's records have loaded. Takes ScreenFrame's props. */
export function LoadingScreen(frameProps) {
  return (
    <ScreenFrame {...frameProps}>
      <Spinner size="large" style={styles.spinner} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
