import sanitizeHtml from 'sanitize-html';

export const sanitizeRichText = (settings, html) => sanitizeHtml(html);
