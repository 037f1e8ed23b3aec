/** Solid fills. White text has a contrast of at least 4.5 on each, in both themes. */
export const FILL_COLORS = {
  blue: '#2563eb',
  purple: '#9333ea',
  green: '#047857',
  orange: '#c2410c',
  slate: '#475569',
  red: '#b91c1c',
};

/** A tone has a text colour under its own name and a background under `<tone>Tint`. */
export const TONES = ['accent', 'success', 'warning', 'danger', 'purple', 'muted'];

export const THEME_COLORS = {
  light: {
    background: '#ffffff',
    card: '#f8fafc',
    raised: '#ffffff',
    border: '#e2e8f0',
    outline: '#7c8ba1',
    text: '#0f172a',
    primary: FILL_COLORS.blue,
    white: '#ffffff',
    accent: '#1d4ed8',
    accentTint: '#dce4f8',
    success: '#166534',
    successTint: '#dbe7e2',
    warning: '#9a3412',
    warningTint: '#f9e6da',
    danger: '#b91c1c',
    dangerTint: '#fae1e1',
    purple: '#7e22ce',
    purpleTint: '#e8def6',
    muted: '#475569',
    mutedTint: '#e5e9f0',
  },
  dark: {
    background: '#0a0a0a',
    card: '#111111',
    raised: '#171717',
    border: '#1e293b',
    outline: '#5b6b82',
    text: '#ffffff',
    primary: FILL_COLORS.blue,
    white: '#ffffff',
    accent: '#60a5fa',
    accentTint: '#1b2533',
    success: '#4ade80',
    successTint: '#182c20',
    warning: '#fb923c',
    warningTint: '#2f2015',
    danger: '#f87171',
    dangerTint: '#311c1c',
    purple: '#c084fc',
    purpleTint: '#282031',
    muted: '#94a3b8',
    mutedTint: '#22252a',
  },
};

/** Start and end colours, from the top left corner to the bottom right. */
export const GRADIENTS = {
  brand: ['#2563eb', '#1e3a8a'],
  blue: ['#38bdf8', '#4338ca'],
  purple: ['#a855f7', '#312e81'],
  green: ['#22c55e', '#0f766e'],
  orange: ['#f97316', '#b91c1c'],
  slate: ['#64748b', '#0f172a'],
};

export const FONT_FAMILY = 'Space Grotesk';
