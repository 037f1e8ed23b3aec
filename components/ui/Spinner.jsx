import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';

/** A decorative activity indicator, which stands still with reduced motion. */
export function Spinner({ tone = 'accent' }) {
  const { colors, isMotionReduced } = useTheme();
  if (isMotionReduced) return <Icon name="hourglass-outline" tone={tone} />;
  return <ActivityIndicator aria-hidden color={colors[tone]} />;
}
