import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const SCREEN_PADDING = 18;
export const SCREEN_GAP = 10;
export const TAB_BAR_HEIGHT = 60;
export const TAB_BAR_MARGIN = 15;
export const FLOATING_SHADOW = { boxShadow: '0 8px 20px rgba(0, 0, 0, 0.18)' };

export const useIsTabScreen = () => use(BottomTabBarHeightContext) !== undefined;

/** The height that the home indicator and, on a tab screen, the floating tab bar cover. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? bottom + TAB_BAR_MARGIN + TAB_BAR_HEIGHT : bottom;
}
