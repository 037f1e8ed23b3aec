import { TextInput as NativeTextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getTextProps } from './typography';

/** An unframed input in the body font. */
export function TextInput(props) {
  const theme = useTheme();
  const { style, maxFontSizeMultiplier } = getTextProps(theme);
  // iOS misplaces the text of an input that has a line height.
  const { lineHeight, ...inputStyle } = style;
  return (
    <NativeTextInput
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      placeholderTextColor={theme.colors.muted}
      cursorColor={theme.colors.accent}
      keyboardAppearance={theme.scheme}
      style={inputStyle}
      {...props}
    />
  );
}
