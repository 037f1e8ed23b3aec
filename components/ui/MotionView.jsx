import { useMotify } from 'moti/author';
import Animated from 'react-native-reanimated';

/** A view with moti's animation props. moti's main entry would add framer-motion to the bundle. */
export function MotionView({ style, children, ...animationProps }) {
  const { style: animatedStyle } = useMotify(animationProps);
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
