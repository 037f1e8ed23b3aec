import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from './BackButton';
import { SCREEN_PADDING } from './layout';

/** The buttons over a cover. `isOpaque` gives them a background, for when text scrolls beneath. */
export function HeroBar({ isOpaque, actions, onBack }) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className={`absolute left-0 right-0 z-10 flex-row justify-between border-b pb-2.5 pt-3.5 ${isOpaque ? 'border-border bg-background' : 'border-transparent'}`}
      style={{ top, paddingHorizontal: SCREEN_PADDING }}
    >
      <BackButton onPress={onBack} />
      <View className="flex-row gap-2">{actions}</View>
    </View>
  );
}
