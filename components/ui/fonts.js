import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_FAMILIES = {
  regular: 'SpaceGrotesk-Regular',
  medium: 'SpaceGrotesk-Medium',
  bold: 'SpaceGrotesk-Bold',
};

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: SpaceGrotesk_400Regular,
  [FONT_FAMILIES.medium]: SpaceGrotesk_500Medium,
  [FONT_FAMILIES.bold]: SpaceGrotesk_700Bold,
  ...Ionicons.font,
};
