import { useState } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Touchable } from './Touchable';

/**
 * A pressable card named `label`, with a RemoteImage as `media` before its `children`. The card's
 * button lies behind both, so that screen readers can reach the image's own "tap to load" button.
 */
export function MediaCard({
  label,
  media,
  onPress,
  className = '',
  contentClassName,
  children,
  ...props
}) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Card padding="none" className={`${isPressed ? 'opacity-60' : ''} ${className}`} {...props}>
      <Touchable
        aria-label={label}
        className="absolute inset-0 rounded-[22px]"
        onPress={onPress}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
      />
      {media}
      <View aria-hidden className={contentClassName} style={{ pointerEvents: 'none' }}>
        {children}
      </View>
    </Card>
  );
}
