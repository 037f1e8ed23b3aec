import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An icon tile beside a fact, such as a date or an address. With `onPress` it gains a chevron. */
export function InfoRow({ icon, tone, title, subtitle, onPress, ...props }) {
  const { isLargeText } = useTheme();
  const Container = onPress ? Touchable : View;
  const buttonProps = onPress && {
    onPress,
    'aria-label': [title, subtitle].filter(Boolean).join(', '),
  };
  return (
    <Container className="min-h-11 flex-row items-center gap-3" {...buttonProps} {...props}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
    </Container>
  );
}
