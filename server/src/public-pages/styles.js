import { FONT_FAMILY, THEME_COLORS } from '@kapualj/domain/design-tokens';

const toVariables = (colors) =>
  ['background', 'card', 'border', 'text', 'muted', 'accent', 'primary', 'danger', 'dangerTint']
    .map((name) => `--${name}:${colors[name]}`)
    .join(';');

export const PAGE_STYLES = `
:root { color-scheme: light dark; ${toVariables(THEME_COLORS.light)} }
@media (prefers-color-scheme: dark) { :root { ${toVariables(THEME_COLORS.dark)} } }
body { max-width: 40rem; margin: 0 auto; padding: 1.25rem; background: var(--background);
  color: var(--text); font: 1.0625rem/1.55 "${FONT_FAMILY}", system-ui, sans-serif;
  overflow-wrap: anywhere }
header { margin-bottom: 1.5rem }
h1 { margin: .25rem 0; font-size: 1.75rem; line-height: 1.2 }
h2 { font-size: 1.25rem }
a, .eyebrow, .wordmark span { color: var(--accent) }
img { display: block; max-width: 100%; border-radius: 1.25rem }
blockquote { margin: 1rem 0; padding-left: 1rem; border-left: 3px solid var(--primary) }
table { width: 100%; border-collapse: collapse }
th, td { padding: .5rem; border-bottom: 1px solid var(--border); text-align: left }
:is(li, th, td) p { margin: 0 }
footer, .notice { margin: 1.5rem 0; padding: 1.25rem; border: 1px solid var(--border);
  border-radius: 1.25rem; background: var(--card) }
footer p { margin-top: 0 }
footer a { display: inline-block; margin-right: 1rem; padding: .75rem 0; font-weight: 700 }
footer .button { display: block; margin: 0; border-radius: 1rem; background: var(--primary);
  color: #fff; text-align: center; text-decoration: none }
.cover { width: 100%; margin-bottom: 1.25rem; aspect-ratio: 16 / 9; object-fit: cover }
.eyebrow { margin: 0; font-size: .8125rem; font-weight: 700; letter-spacing: .1em;
  text-transform: uppercase }
.wordmark { margin: 0; font-size: 1.5rem; font-style: italic; font-weight: 800; line-height: 1.2 }
.details { margin-top: 0; color: var(--muted) }
.description { white-space: pre-line }
.cancelled { background: var(--dangerTint); color: var(--danger); font-weight: 700 }
`;
