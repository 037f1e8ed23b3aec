import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../context/ThemeContext';

/** A decorative Ionicons glyph in the colour token `tone`, or in the raw `color`. */
export function Icon({ name, size = 20, tone = 'text', color }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
