import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../context/ThemeContext';

/** A decorative Ionicons glyph in the colour token `tone`. */
export function Icon({ name, size = 20, tone = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
