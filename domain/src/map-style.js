// The look of the base map, shared by the app, the back office and the label layout.

export const MAP_PALETTES = {
  light: {
    land: '#eef1f5',
    overviewLand: '#e4e8ef',
    campus: '#e7e9f2',
    park: '#cfe8d2',
    pitch: '#bfe0c6',
    plaza: '#f4f1ea',
    water: '#b9d7f5',
    building: '#dde2eb',
    path: '#fafbfd',
    roadCasing: '#d9dfe8',
    road: '#ffffff',
    majorRoad: '#ffffff',
    rail: '#b6bfcd',
    tram: '#e0c47c',
    borderGlow: '#2563eb1f',
    border: '#6b96f2',
    streetLabel: '#475569',
    areaLabel: '#334155',
    parkLabel: '#166534',
    waterLabel: '#1e4fa3',
    houseLabel: '#566275',
    halo: '#f8fafc',
  },
  dark: {
    land: '#0f1218',
    overviewLand: '#141922',
    campus: '#12151e',
    park: '#10281c',
    pitch: '#143323',
    plaza: '#1b212c',
    water: '#0f2747',
    building: '#1a202b',
    path: '#222a37',
    roadCasing: '#0f1218',
    road: '#2a3242',
    majorRoad: '#3b465c',
    rail: '#3d4759',
    tram: '#7a6a3c',
    borderGlow: '#60a5fa24',
    border: '#3f6fb8',
    streetLabel: '#a8b4c6',
    areaLabel: '#cbd5e1',
    parkLabel: '#6fcf97',
    waterLabel: '#7db4f7',
    houseLabel: '#8b99ae',
    halo: '#0f1218',
  },
};

/**
 * In drawing order. `source` is a tile layer and `color` a palette key. A line has `widths`, in
 * points at zoom 12, 15 and 18; the other layers are fills.
 */
export const MAP_LAYERS = [
  { source: 'campus', color: 'campus' },
  { source: 'park', color: 'park' },
  { source: 'plaza', color: 'plaza' },
  { source: 'lawn', color: 'park' },
  { source: 'pitch', color: 'pitch' },
  { source: 'water', color: 'water' },
  { source: 'stream', color: 'water', widths: [0.8, 2.5, 12] },
  { source: 'building', color: 'building' },
  { source: 'path', color: 'path', widths: [0.4, 1, 4] },
  { source: 'serviceRoad', color: 'road', widths: [0.4, 1.8, 11] },
  { source: 'majorRoad', color: 'roadCasing', widths: [3.4, 11, 46] },
  { source: 'minorRoad', color: 'road', widths: [0.8, 4.5, 26] },
  { source: 'mediumRoad', color: 'road', widths: [1.5, 7, 34] },
  { source: 'majorRoad', color: 'majorRoad', widths: [2.2, 9, 43] },
  { source: 'rail', color: 'rail', widths: [0.7, 1, 2] },
  { source: 'tram', color: 'tram', widths: [0.5, 0.9, 2] },
  { source: 'border', color: 'borderGlow', widths: [6, 9, 12] },
  { source: 'border', color: 'border', widths: [1.4, 1.8, 2.2] },
];

export const LABEL_STYLES = {
  area: { fontSize: 13, color: 'areaLabel' },
  water: { fontSize: 14, color: 'waterLabel' },
  street: { fontSize: 12, color: 'streetLabel' },
  park: { fontSize: 12, color: 'parkLabel' },
  house: { fontSize: 12, color: 'houseLabel' },
};
export const LABEL_HALO_WIDTH = 3;

/** Interpolates `widths` exponentially, as the ground scale changes with `zoom`. */
export function getLineWidth([low, middle, high], zoom) {
  return middle * (zoom < 15 ? middle / low : high / middle) ** ((zoom - 15) / 3);
}

/** An upper estimate of the width of `text` in Space Grotesk, for layout without the font. */
export function estimateLabelWidth(text, kind) {
  const countMatches = (pattern) => text.match(pattern)?.length ?? 0;
  const emCount =
    text.length * 0.63 - countMatches(/[iíjlIÍ .,]/g) * 0.33 - countMatches(/[rtf]/g) * 0.17;
  return (emCount + countMatches(/[mwMW]/g) * 0.26) * LABEL_STYLES[kind].fontSize;
}
