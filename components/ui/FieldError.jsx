import { useEffect } from 'react';
import { View } from 'react-native';
import { announceMessage } from '../../utils/accessibility';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows and announces `message`, if there is one. */
export function FieldError({ message, id }) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);

  if (!message) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text id={id} role="alert" variant="caption" weight="medium" tone="danger">
        {message}
      </Text>
    </View>
  );
}
