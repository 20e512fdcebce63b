import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';

/** `progress` runs from 0 to 1. `label` names the bar for screen readers. */
export function ProgressBar({ progress, label }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.line,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accent },
});
