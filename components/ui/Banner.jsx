import { useEffect } from 'react';
import { View } from 'react-native';
import { announceMessage } from '../../utils/accessibility';
import { Icon } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = { warning: 'warning', danger: 'alert-circle', success: 'checkmark-circle' };

/** A tinted notice. With the tone 'danger' it is an alert that screen readers announce. */
export function Banner({
  title,
  message,
  label = title ? `${title}, ${message}` : message,
  icon,
  tone = 'warning',
  actionIcon = 'chevron-forward',
  onPress,
  children,
}) {
  const isAlert = tone === 'danger';
  useEffect(() => {
    if (isAlert) announceMessage(message);
  }, [isAlert, message]);

  const content = (
    <TintedView
      tone={tone}
      className="min-h-11 flex-row items-center gap-2.5 rounded-2xl px-3.5 py-2.5"
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        <Text role={isAlert ? 'alert' : undefined} variant="caption" weight="medium" tone={tone}>
          {message}
        </Text>
        {children}
      </View>
      {onPress && <Icon name={actionIcon} size={16} tone={tone} />}
    </TintedView>
  );
  if (!onPress) return content;
  return (
    <Touchable aria-label={label} onPress={onPress}>
      {content}
    </Touchable>
  );
}
