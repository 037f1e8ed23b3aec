import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Tiles for `shortcuts`, each `{ label, icon, tone, onPress }`. Large text stacks them. */
export function ShortcutRow({ shortcuts }) {
  const { isLargeText } = useTheme();
  const tileClass = isLargeText ? 'flex-row gap-3 px-3' : 'flex-1 gap-1 px-1';
  if (shortcuts.length === 0) return null;
  return (
    <View className={isLargeText ? 'gap-2' : 'flex-row gap-2'}>
      {shortcuts.map(({ label, icon, tone, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          className={`items-center rounded-[18px] border border-border bg-card py-2.5 ${tileClass}`}
          onPress={onPress}
        >
          <IconTile icon={icon} tone={tone} />
          <Text variant="caption" weight="bold" tone="text">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
