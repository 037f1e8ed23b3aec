import { GRADIENTS } from '@kapualj/domain/design-tokens';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

/** Fills its parent with the gradient token `name`. */
export function Gradient({ name }) {
  return (
    <LinearGradient
      colors={GRADIENTS[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
