import { Text as NativeText } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getTextProps } from './typography';

/**
 * `variant` is a key of the type scale in typography.js, `tone` a colour token and `weight` one of
 * 'regular', 'medium' and 'bold'. `maxScale` caps the font scale. `className` is for layout only.
 */
export function Text({
  variant,
  tone,
  weight,
  maxScale,
  isHeading,
  className = '',
  style,
  ...props
}) {
  const theme = useTheme();
  const textProps = getTextProps(theme, { variant, tone, weight, maxScale });
  return (
    <NativeText
      {...(isHeading && { role: 'heading', 'aria-level': 2 })}
      className={`shrink ${className}`}
      android_hyphenationFrequency={theme.isLargeText ? 'normal' : 'none'}
      maxFontSizeMultiplier={textProps.maxFontSizeMultiplier}
      style={[textProps.style, style]}
      {...props}
    />
  );
}
