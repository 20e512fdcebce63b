import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { BADGE_PATH, buildSpokesPath } from '../../constants/bikeDrawing';
import { colors, spacing } from '../../constants/theme';
import { Icon } from '../display/Icon';

const SIZE = 168;
const CENTER = SIZE / 2;
const RIM_RADIUS = 74;
const SPOKES_PATH = buildSpokesPath({ x: CENTER, y: CENTER }, RIM_RADIUS);

/** `icon` on a head badge in front of a wheel. */
export function BadgeDrawing({ icon }) {
  return (
    <View aria-hidden style={styles.box}>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={80}
          fill={colors.navy}
          stroke={colors.navyLight}
          strokeWidth={7}
        />
        <Path d={SPOKES_PATH} stroke={colors.navyLight} strokeWidth={1.5} />
        <G transform="translate(41.5 34) scale(0.85)">
          <Path
            d={BADGE_PATH}
            fill={colors.page}
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          <Circle cx={50} cy={19} r={2.5} fill={colors.accent} />
          <Circle cx={50} cy={101} r={2.5} fill={colors.accent} />
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon name={icon} size={40} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: 'center', marginBottom: spacing.sm },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
