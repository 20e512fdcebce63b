import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { BIKE_DRAWING, buildSpokesPath } from '../../constants/bikeDrawing';
import { colors } from '../../constants/theme';

const { width, height, wheelCenters, wheelRadius, chainring } = BIKE_DRAWING;
const SPOKES_PATH = wheelCenters.map((center) => buildSpokesPath(center, wheelRadius)).join('');

/** A bike of `kind` on a navy gradient. It fills the box that `style` gives it, inside its padding. */
export function BikeDrawing({ kind, style }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.box, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.navyLight} />
              <Stop offset="1" stopColor={colors.navy} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.bike}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <G fill="none" stroke={colors.text} strokeLinecap="round" strokeLinejoin="round">
            <Path d={BIKE_DRAWING.groundPath} strokeWidth={2} opacity={0.15} />
            <Path d={SPOKES_PATH} strokeWidth={0.6} opacity={0.25} />
            {wheelCenters.map(({ x, y }) => (
              <Circle key={x} cx={x} cy={y} r={wheelRadius} strokeWidth={4} opacity={0.9} />
            ))}
            <Path d={BIKE_DRAWING.chainPath} strokeWidth={1.2} opacity={0.5} />
            <Path d={BIKE_DRAWING.partsPath} strokeWidth={4.5} />
            <Path
              d={BIKE_DRAWING.framePath}
              stroke={kind === 'ebike' ? colors.accent : colors.sky}
              strokeWidth={6}
            />
            {kind === 'ebike' && (
              <Path d={BIKE_DRAWING.batteryPath} stroke={colors.accent} strokeWidth={13} />
            )}
            <Circle
              cx={chainring.x}
              cy={chainring.y}
              r={chainring.radius}
              fill={colors.navy}
              strokeWidth={3}
            />
            <Path d={BIKE_DRAWING.crankPath} strokeWidth={3} />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ box: { overflow: 'hidden' }, bike: { flex: 1 } });
