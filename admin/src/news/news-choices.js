export const TYPE_CHOICES = [
  { id: 'news', name: 'Hír', tone: 'neutral' },
  { id: 'announcement', name: 'Közlemény', tone: 'accent' },
  { id: 'road_closure', name: 'Útlezárás', tone: 'warning' },
  { id: 'development', name: 'Fejlesztés', tone: 'success' },
];

export const STATUS_CHOICES = [
  { id: 'published', name: 'Közzétéve', tone: 'success' },
  { id: 'scheduled', name: 'Időzítve', tone: 'accent' },
  { id: 'draft', name: 'Piszkozat', tone: 'neutral' },
];

/** The props of the `StatusChip` for the choice `id`. */
export function getChipProps(choices, id) {
  const { name, tone } = choices.find((choice) => choice.id === id) ?? choices[0];
  return { label: name, tone };
}
