const PALETTE_KEYS = {
  accent: 'primary',
  purple: 'secondary',
  success: 'success',
  warning: 'warning',
  danger: 'error',
  neutral: 'neutral',
  muted: 'neutral',
};

/** The `sx` colours of a tinted surface. */
export const getToneStyle = (tone) => ({
  color: `${PALETTE_KEYS[tone]}.main`,
  bgcolor: `${PALETTE_KEYS[tone]}.tint`,
});
