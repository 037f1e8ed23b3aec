import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Slanted } from './Slanted';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row that ends in a `value`, a `badge` text, a `trailing` element or else a chevron. */
export function MenuRow({ label, description, icon, tone, value, badge, trailing, ...props }) {
  const { isLargeText } = useTheme();
  const status =
    trailing ??
    (badge ? <Badge label={badge} tone={tone} /> : value && <Text variant="caption">{value}</Text>);
  return (
    <Touchable
      aria-label={[label, description, badge ?? value].filter(Boolean).join(', ')}
      className="min-h-[62px] flex-row items-center gap-3.5 rounded-[18px] border border-border bg-card px-3.5 py-2.5"
      {...props}
    >
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <Slanted>
          {/* Large capitals would break most Hungarian labels in mid-word. */}
          <Text
            variant="button"
            style={[{ letterSpacing: 0 }, isLargeText && { textTransform: 'none' }]}
          >
            {label}
          </Text>
        </Slanted>
        {description ? <Text variant="caption">{description}</Text> : null}
        {isLargeText && status ? <View className="mt-1">{status}</View> : null}
      </View>
      {status ? !isLargeText && status : <Icon name="chevron-forward" size={16} tone="muted" />}
    </Touchable>
  );
}
