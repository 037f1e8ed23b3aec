import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` and does not leave the screen. */
export function useAndroidBackButton(onPress, isEnabled) {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
