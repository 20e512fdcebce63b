import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { ScanButtons } from './ScanButtons';
import { ScanOutcome } from './ScanOutcome';
import { useScanSession } from './useScanSession';

/** Scans `pages` on request and offers values for the fields that are keys of `currentValues`. */
export function ScanControls({ pages, currentValues, onApply, onTextRead }) {
  const session = useScanSession({ onTextRead });
  return (
    <View style={styles.column}>
      <ScanButtons session={session} pages={pages} />
      <ScanOutcome session={session} currentValues={currentValues} onApply={onApply} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.sm } });
