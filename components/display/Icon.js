import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../constants/theme';

/** A decorative Ionicons glyph. `color` is a key of the theme's colors. */
export function Icon({ name, size = 22, color = 'accent' }) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
