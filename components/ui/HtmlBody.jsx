import RenderHtml from '@native-html/render';
import { memo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useOpenLink } from '../../hooks/useOpenLink';
import { FONT_FAMILIES } from './fonts';
import { SCREEN_PADDING } from './layout';
import { RemoteImage } from './RemoteImage';
import { getTextProps, MAX_FONT_SCALE } from './typography';

function ArticleImage({ tnode }) {
  const [aspectRatio, setAspectRatio] = useState(16 / 9);
  return (
    <RemoteImage
      url={tnode.attributes.src}
      alt={tnode.attributes.alt}
      className="mb-3 w-full rounded-2xl"
      style={{ aspectRatio }}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  );
}

const RENDERERS = { img: ArticleImage };
const SYSTEM_FONTS = Object.values(FONT_FAMILIES);
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALE };
// Each weight is a font family of its own; a bold `fontWeight` would select the system font.
const BOLD_STYLE = { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' };
const BLOCK_STYLE = { marginTop: 0, marginBottom: 12 };

function createTagStyles(theme) {
  const createHeadingStyle = (variant) => ({
    ...getTextProps(theme, { variant }).style,
    ...BOLD_STYLE,
    marginTop: 8,
    marginBottom: 6,
  });
  return {
    p: BLOCK_STYLE,
    ul: BLOCK_STYLE,
    ol: BLOCK_STYLE,
    li: { marginBottom: 4, paddingLeft: 4 },
    h2: createHeadingStyle('heading'),
    h3: createHeadingStyle('label'),
    hr: { backgroundColor: theme.colors.border },
    table: BLOCK_STYLE,
    tr: { borderBottomWidth: 1, borderBottomColor: theme.colors.border, paddingVertical: 4 },
    th: BOLD_STYLE,
    strong: BOLD_STYLE,
    a: { color: theme.colors.accent, textDecorationColor: theme.colors.accent },
    blockquote: {
      ...BLOCK_STYLE,
      marginLeft: 0,
      marginRight: 0,
      paddingLeft: 14,
      borderLeftWidth: 3,
      borderLeftColor: theme.colors.primary,
    },
  };
}

/** Renders `html` that the server has sanitised. Its images follow data saver. */
export const HtmlBody = memo(function HtmlBody({ html }) {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const openLink = useOpenLink();
  return (
    <RenderHtml
      source={{ html }}
      contentWidth={width - 2 * SCREEN_PADDING}
      baseStyle={getTextProps(theme).style}
      tagsStyles={createTagStyles(theme)}
      systemFonts={SYSTEM_FONTS}
      defaultTextProps={TEXT_PROPS}
      enableCSSInlineProcessing={false}
      renderers={RENDERERS}
      renderersProps={{ a: { onPress: (_event, url) => openLink(url) } }}
    />
  );
});
