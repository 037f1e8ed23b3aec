import { FILL_COLORS, FONT_FAMILY, THEME_COLORS } from '@kapualj/domain/design-tokens';
import { createComponentOverrides } from './component-overrides.js';

const createHeading = (fontSize) => ({ fontSize, fontWeight: 700, lineHeight: 1.25 });

const typography = {
  fontFamily: `"${FONT_FAMILY}", system-ui, sans-serif`,
  h1: { ...createHeading('1.875rem'), letterSpacing: '-0.03em' },
  h2: createHeading('1.125rem'),
  h3: createHeading('1rem'),
  h4: createHeading('1.75rem'),
  h5: createHeading('1.375rem'),
  h6: createHeading('1.25rem'),
  body1: { fontSize: '1rem' },
  body2: { fontSize: '0.9375rem' },
  caption: { fontSize: '0.8125rem', lineHeight: 1.4 },
  overline: { ...createHeading('0.75rem'), letterSpacing: '0.14em' },
  button: { ...createHeading('0.9375rem'), textTransform: 'none' },
};

/** A tone's `main` is its text colour and `tint` its background. */
function createThemeOptions(mode) {
  const colors = THEME_COLORS[mode];
  const createTone = (name) => ({ main: colors[name], tint: colors[`${name}Tint`] });
  return {
    palette: {
      mode,
      primary: createTone('accent'),
      secondary: createTone('purple'),
      info: createTone('accent'),
      success: createTone('success'),
      warning: createTone('warning'),
      error: createTone('danger'),
      neutral: createTone('muted'),
      fill: FILL_COLORS,
      background: { default: colors.background, paper: colors.raised, card: colors.card },
      text: { primary: colors.text, secondary: colors.muted, disabled: colors.muted },
      divider: colors.border,
    },
    typography,
    components: createComponentOverrides(colors),
  };
}

export const lightTheme = createThemeOptions('light');
export const darkTheme = createThemeOptions('dark');
