import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

/** The faint accent glows behind a screen. */
export function Glows() {
  const { colors, scheme } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop
              offset={0}
              stopColor={colors.primary}
              stopOpacity={scheme === 'dark' ? 0.2 : 0.11}
            />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="88%" cy="8%" r={190} fill={`url(#${gradientId})`} />
        <Circle cx="0%" cy="78%" r={180} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
