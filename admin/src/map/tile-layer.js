import { FONT_FAMILY } from '@kapualj/domain/design-tokens';
import { ATTRIBUTION_URL, MAX_TILE_ZOOM, getLabelLayerName } from '@kapualj/domain/map-format';
import {
  LABEL_HALO_WIDTH,
  LABEL_STYLES,
  MAP_LAYERS,
  getLineWidth,
} from '@kapualj/domain/map-style';
import { LineSymbolizer, PolygonSymbolizer, leafletLayer } from 'protomaps-leaflet';

// Leaflet's tiles are 256 px wide, so its zoom is one more than that of the map format.
const ZOOM_OFFSET = 1;
export const MIN_ZOOM = 12;
export const STREET_ZOOM = 17;
export const MAX_ZOOM = 20;

const getFont = (fontSize) => `500 ${fontSize}px "${FONT_FAMILY}"`;

const createLayerRule = ({ source, color, widths }, palette) => ({
  dataLayer: source,
  symbolizer: widths
    ? new LineSymbolizer({
        color: palette[color],
        width: (zoom) => getLineWidth(widths, zoom - ZOOM_OFFSET),
        lineCap: 'round',
        lineJoin: 'round',
      })
    : new PolygonSymbolizer({ fill: palette[color] }),
});

/** The tiles hold labels that are already laid out; this only tells the library how to draw one. */
const createLabelSymbolizer = (palette) => ({
  place(layout, [[anchor]], { props: { kind, text, angle } }) {
    const { fontSize, color } = LABEL_STYLES[kind];
    const radians = (angle * Math.PI) / 180;
    layout.scratch.font = getFont(fontSize);
    const { width } = layout.scratch.measureText(text);
    // Points along the text decide which canvases show it, and reject its copies in other tiles.
    const bboxes = [-0.5, -0.25, 0, 0.25, 0.5].map((fraction) => {
      const x = anchor.x + Math.cos(radians) * width * fraction;
      const y = anchor.y + Math.sin(radians) * width * fraction;
      return { minX: x - 1, minY: y - 1, maxX: x + 1, maxY: y + 1 };
    });
    function drawLabel(context) {
      Object.assign(context, {
        font: getFont(fontSize),
        textAlign: 'center',
        textBaseline: 'middle',
        lineJoin: 'round',
        lineWidth: LABEL_HALO_WIDTH,
        strokeStyle: palette.halo,
        fillStyle: palette[color],
      });
      context.rotate(radians);
      context.strokeText(text, 0, 0);
      context.fillText(text, 0, 0);
    }
    return [{ anchor, bboxes, draw: drawLabel }];
  },
});

export function createTileLayer(palette) {
  const zooms = Array.from({ length: MAX_ZOOM - MIN_ZOOM + 1 }, (_, index) => MIN_ZOOM + index);
  return leafletLayer({
    url: '/map/tiles/{z}/{x}/{y}',
    maxDataZoom: MAX_TILE_ZOOM,
    maxZoom: MAX_ZOOM,
    attribution: `© <a href="${ATTRIBUTION_URL}" target="_blank" rel="noreferrer">OpenStreetMap-közreműködők</a>`,
    tasks: [document.fonts.load(getFont(12), 'aő')],
    backgroundColor: palette.land,
    paintRules: MAP_LAYERS.map((layer) => createLayerRule(layer, palette)),
    labelRules: zooms.map((zoom) => ({
      dataLayer: getLabelLayerName(zoom - ZOOM_OFFSET),
      minzoom: zoom,
      maxzoom: zoom,
      symbolizer: createLabelSymbolizer(palette),
    })),
  });
}
