/** The look of an article's body, in the editor and in the preview. */
export const CONTENT_STYLES = {
  overflowWrap: 'anywhere',
  '& p, & ul, & ol': { mt: 0, mb: 1.5 },
  '& :is(li, th, td) > :is(p, ul, ol)': { mb: 0.25 },
  '& h2, & h3': { mt: 2, mb: 1, lineHeight: 1.25 },
  '& h2': { fontSize: 20 },
  '& h3': { fontSize: 17 },
  '& a': { color: 'primary.main' },
  '& img': { display: 'block', maxWidth: '100%', mb: 1.5, borderRadius: '16px' },
  '& blockquote': { mx: 0, pl: 2, borderLeft: '3px solid', borderColor: 'primary.main' },
  '& table': { width: '100%', mb: 1.5, borderCollapse: 'collapse' },
  '& th, & td': { px: 1, py: 0.5, border: '1px solid', borderColor: 'divider', textAlign: 'left' },
};
