import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';

const ANIMATION_DURATION_MS = 220;
// react-native-animatable replaces a duration of 0 with its default of one second.
const INSTANT_DURATION_MS = 1;

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
});

/** The modal layer under sheets and dialogs. The backdrop and the system's back action close it. */
export function Overlay({ label, onClose, style, children, ...props }) {
  const { isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  const duration = isMotionReduced ? INSTANT_DURATION_MS : ANIMATION_DURATION_MS;
  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      backdropOpacity={0.6}
      customBackdrop={
        <View aria-hidden className="flex-1">
          <Pressable tabIndex={-1} className="flex-1 bg-black" onPress={onClose} />
        </View>
      }
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      style={{ margin: 0 }}
      {...props}
    >
      {/* The library's own `avoidKeyboard` does nothing on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { marginTop: insets.top + 16 }, style]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
