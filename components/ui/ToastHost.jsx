import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useTheme } from '../../context/ThemeContext';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { FLOATING_SHADOW, SCREEN_PADDING } from './layout';
import { Text } from './Text';

function ToastCard({ icon, tone, text1, isVisible, onPress }) {
  function handlePress() {
    Toast.hide();
    onPress();
  }

  if (!isVisible) return null;
  return (
    <View role="status" className="w-full" style={{ paddingHorizontal: SCREEN_PADDING }}>
      <Card
        aria-label={text1}
        padding="small"
        className="flex-row items-center gap-3"
        style={FLOATING_SHADOW}
        onPress={handlePress}
      >
        <IconTile icon={icon} tone={tone} />
        <Text weight="medium">{text1}</Text>
      </Card>
    </View>
  );
}

const TOAST_TYPES = {
  success: (toast) => <ToastCard {...toast} icon="checkmark-circle" tone="success" />,
  error: (toast) => <ToastCard {...toast} icon="alert-circle" tone="danger" />,
  info: (toast) => <ToastCard {...toast} icon="notifications" tone="accent" />,
};

export function ToastHost() {
  const { isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_TYPES}
      topOffset={insets.top + 8}
      visibilityTime={5000}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 200 }}
    />
  );
}
