/** Lower-cases `text` and strips its accents, like the SQL function `normalize_search_text`. */
export const normalizeSearchText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The normalised words of `query`. A text matches when it contains every one of them. */
export const getSearchTerms = (query) => normalizeSearchText(query).split(/\s+/).filter(Boolean);

export const matchesSearchTerms = (normalizedText, terms) =>
  terms.every((term) => normalizedText.includes(term));
