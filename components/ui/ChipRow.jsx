import { ScrollView, View } from 'react-native';
import { SCREEN_PADDING } from './layout';

/** Chips that scroll sideways past the screen's padding, or wrap when `isWrapped`. */
export function ChipRow({ isWrapped, children }) {
  if (isWrapped) return <View className="flex-row flex-wrap gap-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING }}
      contentContainerStyle={{ flexGrow: 1, gap: 6, paddingHorizontal: SCREEN_PADDING }}
    >
      {children}
    </ScrollView>
  );
}
