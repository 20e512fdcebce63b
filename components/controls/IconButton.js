import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { iconColor: 'text', iconSize: 24 },
  accent: { iconColor: 'accent', iconSize: 22 },
  filled: { iconColor: 'onAccent', iconSize: 26 },
  light: { iconColor: 'onAccent', iconSize: 20 },
  overImage: { iconColor: 'text', iconSize: 22 },
};

/** `label` is required: it is the only name that a screen reader has for the button. */
export function IconButton({ icon, label, variant = 'plain', ...touchableProps }) {
  const { iconColor, iconSize } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} style={styles.circle} {...touchableProps}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} size={iconSize} color={iconColor} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  filled: { backgroundColor: colors.accent },
  light: { width: 30, height: 30, backgroundColor: colors.text },
  overImage: { width: 40, height: 40, backgroundColor: colors.scrim },
});
