export const STATUS_CHIPS = {
  open: { tone: 'success', label: 'Nyitott' },
  scheduled: { tone: 'accent', label: 'Időzített' },
  draft: { tone: 'warning', label: 'Piszkozat' },
  closed: { tone: 'neutral', label: 'Lezárt' },
};

export const KIND_CHOICES = [
  { id: 'single', name: 'Egy válasz' },
  { id: 'multi', name: 'Több válasz' },
  { id: 'scale', name: 'Skála (1–5)' },
  { id: 'text', name: 'Szabad szöveg' },
];

export const getResultsPath = ({ id }) => `/surveys/${id}/results`;

/** The form keeps the options as typed, a line each, with any empty lines. */
export const getFilledOptions = ({ options }) => (options ?? []).filter((option) => option.trim());
