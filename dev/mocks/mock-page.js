import escapeHtml from 'escape-html';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { margin: 0 auto; max-width: 26rem; padding: 1.5rem }
  h1 { font-size: 1.5rem; margin: .25rem 0 1rem }
  label, input, button { display: block; width: 100%; box-sizing: border-box; font: inherit }
  input, button { margin: .25rem 0 .75rem; padding: .75rem 1rem; border-radius: .75rem;
    border: 1px solid #64748b }
  button { background: #2563eb; border-color: #2563eb; color: white; font-weight: 600; cursor: pointer }
  button.secondary { background: none; color: inherit; border-color: #64748b }`;

/** A mock service's page. `bodyHtml` is inserted as it is. */
export const renderMockPage = (title, bodyHtml) => `<!doctype html>
<html lang="hu"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<link rel="icon" href="data:,"><title>${escapeHtml(title)}</title><style>${STYLE}</style>
<main><small>TESZTKÖRNYEZET</small><h1>${escapeHtml(title)}</h1>${bodyHtml}</main></html>`;
