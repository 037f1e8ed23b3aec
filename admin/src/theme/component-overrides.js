import { FILL_COLORS } from '@kapualj/domain/design-tokens';
import { alpha, darken } from '@mui/material';

const TOUCH_TARGET_PX = 44;
const INPUT_PROPS = { variant: 'outlined', margin: 'dense', fullWidth: true };
const ALERT_TONES = { info: 'accent', success: 'success', warning: 'warning', error: 'danger' };

const overrideRoot = (root, defaultProps) => ({ styleOverrides: { root }, defaultProps });

const createFill = (backgroundColor) => ({
  backgroundColor,
  color: 'white',
  '&:hover, &.Mui-focusVisible': { backgroundColor: darken(backgroundColor, 0.15) },
});

const createGlow = (position) =>
  `radial-gradient(560px circle at ${position}, ${alpha(FILL_COLORS.blue, 0.09)}, transparent)`;

const createGlobalStyles = (focusRing) => ({
  // Keeps a focused field clear of the sticky save bar.
  html: { scrollPaddingBlock: '80px 200px' },
  body: {
    backgroundImage: [createGlow('100% 0'), createGlow('15% 100%')].join(),
    backgroundAttachment: 'fixed',
  },
  'a:focus-visible': focusRing,
  '@media (prefers-reduced-motion: reduce)': {
    '*, *::before, *::after': { animation: 'none !important', transition: 'none !important' },
  },
});

export function createComponentOverrides(colors) {
  const border = `1px solid ${colors.border}`;
  const focusRing = { outline: `2px solid ${colors.accent}`, outlineOffset: 2 };
  return {
    MuiCssBaseline: { styleOverrides: createGlobalStyles(focusRing) },
    MuiPaper: overrideRoot({ backgroundImage: 'none' }),
    MuiCard: overrideRoot(
      { border, borderRadius: 20, backgroundColor: colors.card },
      { elevation: 0 },
    ),
    MuiStack: { defaultProps: { useFlexGap: true } },
    MuiButtonBase: overrideRoot({ '&.Mui-focusVisible': focusRing }),
    MuiButton: overrideRoot(
      {
        minHeight: TOUCH_TARGET_PX,
        paddingInline: 18,
        borderRadius: 14,
        variants: [
          {
            props: { variant: 'contained', color: 'primary' },
            style: createFill(FILL_COLORS.blue),
          },
          { props: { variant: 'contained', color: 'error' }, style: createFill(FILL_COLORS.red) },
        ],
      },
      { disableElevation: true, disableFocusRipple: true },
    ),
    MuiChip: overrideRoot({
      fontWeight: 700,
      borderRadius: 999,
      variants: [
        { props: { variant: 'filled', color: 'primary' }, style: createFill(FILL_COLORS.blue) },
      ],
    }),
    MuiTextField: { defaultProps: INPUT_PROPS },
    MuiFormControl: { defaultProps: INPUT_PROPS },
    MuiFormHelperText: overrideRoot({ marginBottom: 4 }),
    MuiOutlinedInput: {
      styleOverrides: {
        root: { borderRadius: 14, backgroundColor: colors.raised },
        notchedOutline: { borderColor: colors.outline },
      },
    },
    MuiAutocomplete: {
      defaultProps: { fullWidth: true, noOptionsText: 'Nincs találat', loadingText: 'Betöltés…' },
      styleOverrides: { paper: { border, borderRadius: 14 } },
    },
    MuiPopover: { styleOverrides: { paper: { border, borderRadius: 14 } } },
    MuiDialog: {
      defaultProps: { fullWidth: true, maxWidth: 'xs' },
      styleOverrides: { paper: { border, borderRadius: 24, margin: 16, width: '100%' } },
    },
    MuiDialogTitle: overrideRoot({ paddingTop: 24 }),
    MuiDialogActions: overrideRoot({ padding: '8px 24px 24px', flexWrap: 'wrap', rowGap: 8 }),
    MuiAlert: overrideRoot(
      {
        borderRadius: 16,
        alignItems: 'center',
        fontWeight: 500,
        '& .MuiAlert-action': { paddingTop: 0, flexShrink: 0 },
        variants: Object.entries(ALERT_TONES).map(([severity, tone]) => ({
          props: { severity },
          style: { color: colors[tone], backgroundColor: colors[`${tone}Tint`] },
        })),
      },
      { closeText: 'Bezárás' },
    ),
    MuiTableCell: {
      styleOverrides: {
        root: {
          borderBottom: border,
          padding: '12px 16px',
          'tbody tr:last-child &': { borderBottom: 0 },
        },
        head: {
          color: colors.muted,
          fontSize: '0.75rem',
          fontWeight: 700,
          letterSpacing: '0.08em',
          textTransform: 'uppercase',
        },
      },
    },
    MuiLinearProgress: overrideRoot({
      height: 8,
      borderRadius: 4,
      backgroundColor: colors.accentTint,
    }),
    MuiSkeleton: { styleOverrides: { rounded: { borderRadius: 16 } } },
    RaPasswordInput: { defaultProps: { size: 'medium' } },
    RaSimpleFormIterator: { defaultProps: { fullWidth: true } },
    MuiSnackbarContent: overrideRoot({ borderRadius: 16, fontWeight: 500 }),
    RaNotification: overrideRoot({
      '& .RaNotification-success': createFill(FILL_COLORS.green),
      '& .RaNotification-error': createFill(FILL_COLORS.red),
    }),
  };
}
