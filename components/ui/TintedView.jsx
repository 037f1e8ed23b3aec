import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** A view on the tint of `tone`: accent, success, warning, danger, purple or muted. */
export function TintedView({ tone, style, ...props }) {
  const { colors } = useTheme();
  return <View style={[{ backgroundColor: colors[`${tone}Tint`] }, style]} {...props} />;
}
