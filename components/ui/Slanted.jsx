import { Platform, View } from 'react-native';

const SLANT_RADIANS = Math.PI / 18;

// Android views drop a skew. The same matrix is a rotation, a scale and another rotation.
const HALF_SHEAR = Math.tan(SLANT_RADIANS) / 2;
const STRETCH = Math.hypot(1, HALF_SHEAR) + HALF_SHEAR;
const OUTER_TRANSFORM = [
  { rotate: `${-Math.atan(1 / STRETCH)}rad` },
  { scaleX: STRETCH },
  { scaleY: 1 / STRETCH },
];
const INNER_TRANSFORM = [{ rotate: `${Math.atan(STRETCH)}rad` }];

/** Slants its text, since Space Grotesk has no italic. */
export function Slanted({ children }) {
  if (Platform.OS !== 'android') {
    return <View style={{ transform: [{ skewX: `${-SLANT_RADIANS}rad` }] }}>{children}</View>;
  }
  return (
    <View style={{ transform: OUTER_TRANSFORM, pointerEvents: 'box-none' }}>
      <View style={{ transform: INNER_TRANSFORM }}>{children}</View>
    </View>
  );
}
