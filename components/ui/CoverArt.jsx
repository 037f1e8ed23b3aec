import { View } from 'react-native';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

/** Fills its parent with a gradient, the gateway arch and `icon`. */
export function CoverArt({ gradient = 'slate', icon = 'image', iconSize = 32 }) {
  return (
    <View className="absolute inset-0 items-center justify-center overflow-hidden">
      <Gradient name={gradient} />
      <View
        className="absolute -right-8 top-[15%] aspect-square h-[125%] rounded-t-full border-white opacity-15"
        style={{ borderWidth: iconSize * 0.38 }}
      />
      <Icon name={icon} size={iconSize} tone="white" />
    </View>
  );
}
