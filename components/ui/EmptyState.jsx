import { View } from 'react-native';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Says why there is nothing to show. `action` holds the props of a Button for the next step. */
export function EmptyState({
  icon = 'file-tray',
  tone,
  title,
  isPageTitle,
  message,
  action,
  children,
}) {
  return (
    <View className="items-center gap-2 px-2 py-8">
      <IconTile icon={icon} tone={tone} size={64} />
      <Text
        isHeading
        aria-level={isPageTitle ? 1 : 2}
        variant="heading"
        className="mt-2 max-w-full text-center"
      >
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" className="max-w-full text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-3" {...action} />}
      {children}
    </View>
  );
}
