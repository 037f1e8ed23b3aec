const crosshairStyle = {
  content: '"+"',
  position: 'absolute',
  top: '50%',
  left: '50%',
  zIndex: 700,
  transform: 'translate(-50%, -50%)',
  font: '32px/1 monospace',
  color: 'text.primary',
  pointerEvents: 'none',
};

/** The `sx` that fits Leaflet's elements to the theme. */
export const getMapStyle = ({ palette, hasCrosshair }) => ({
  isolation: 'isolate',
  '& .leaflet-container': {
    bgcolor: palette.land,
    border: '1px solid',
    borderColor: 'divider',
    borderRadius: '14px',
    fontFamily: 'inherit',
    ...(hasCrosshair && { cursor: 'crosshair', '&:focus-visible::after': crosshairStyle }),
  },
  '& .leaflet-container .leaflet-control': {
    '&, & a': { bgcolor: 'background.paper', color: 'text.primary', borderColor: 'divider' },
  },
  '& .leaflet-container .leaflet-bar': {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: '12px',
    '& a': { width: 44, height: 44, lineHeight: '44px' },
  },
  '& .leaflet-control-attribution a': { textDecoration: 'underline' },
  '& .map-marker.is-selected span': { transform: 'scale(1.4)' },
  '& .map-marker span': {
    display: 'block',
    height: '100%',
    boxSizing: 'border-box',
    border: '3px solid white',
    borderRadius: '50%',
    boxShadow: '0 1px 5px rgba(0, 0, 0, 0.4)',
    printColorAdjust: 'exact',
  },
});
