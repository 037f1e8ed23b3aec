import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';

export function Badge({ label, icon, tone = 'accent' }) {
  return (
    <View className="max-w-full shrink flex-row">
      <TintedView
        tone={tone}
        className="shrink flex-row items-center gap-1 rounded-xl px-2.5 py-[3px]"
      >
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="small" tone={tone}>
          {label}
        </Text>
      </TintedView>
    </View>
  );
}
