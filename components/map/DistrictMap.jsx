/**
 * The district's offline map. It fills its parent unless `style` sizes it; docs/map.md lists its props.
 */
export function DistrictMap(props) {
  // Required here so that Skia and the tile code are not evaluated before a map is opened.
  const { MapView } = require('./MapView');
  return <MapView {...props} />;
}
