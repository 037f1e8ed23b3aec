import { selectionAsync } from 'expo-haptics';
import { Pressable } from 'react-native';

/** The base of every control: a role, haptic feedback, and pressed and disabled states. */
export function Touchable({ onPress, isDisabled = false, className = '', ...props }) {
  function handlePress(event) {
    selectionAsync();
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      className={`active:opacity-60 ${isDisabled ? 'opacity-40' : ''} ${className}`}
      onPress={handlePress}
      {...props}
    />
  );
}
