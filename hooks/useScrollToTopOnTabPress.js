import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTheme } from '../context/ThemeContext';

/** expo-router's own `useScrollToTop` animates even when motion is reduced. */
export function useScrollToTopOnTabPress(scrollToTop) {
  const navigation = useNavigation();
  const { isMotionReduced } = useTheme();
  const handleTabPress = useEffectEvent(() => {
    if (navigation.isFocused()) scrollToTop({ animated: !isMotionReduced });
  });
  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);
}
