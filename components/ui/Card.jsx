import { View } from 'react-native';
import { Touchable } from './Touchable';

const PADDING_CLASSES = { none: 'overflow-hidden', small: 'p-3', medium: 'p-4' };

/** A bordered surface, which is a button when it has `onPress`. */
export function Card({ padding = 'medium', className = '', ...props }) {
  const cardClass = `rounded-[22px] border border-border bg-card ${PADDING_CLASSES[padding]} ${className}`;
  if (props.onPress) return <Touchable className={cardClass} {...props} />;
  return <View className={cardClass} {...props} />;
}
