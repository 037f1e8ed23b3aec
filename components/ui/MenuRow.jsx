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
  const status = badge ? (
    <Badge label={badge} tone={tone} />
  ) : (
    value && <Text variant="caption">{value}</Text>
  );
  return (
    <Touchable
      aria-label={[label, badge ?? value, description].filter(Boolean).join(', ')}
      className="min-h-[62px] flex-row items-center gap-3.5 rounded-[18px] border border-border bg-card px-3.5 py-2.5"
      {...props}
    >
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <Slanted>
          <Text variant="button" style={{ letterSpacing: 0 }}>
            {label}
          </Text>
        </Slanted>
        {description && <Text variant="caption">{description}</Text>}
        {isLargeText && status}
      </View>
      {!isLargeText && status}
      {trailing ?? (!status && <Icon name="chevron-forward" size={16} tone="muted" />)}
    </Touchable>
  );
}
