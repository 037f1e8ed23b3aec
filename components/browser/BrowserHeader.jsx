import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SCREEN_PADDING } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** The host wraps and is never shortened, since its end is what identifies the site. */
export function BrowserHeader({ title, host, progress, onClose }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-border" style={{ paddingTop: top + 8 }}>
      <View className="flex-row items-center gap-3" style={{ paddingHorizontal: SCREEN_PADDING }}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <Icon name="lock-closed" size={16} tone="success" />
        <View className="flex-1">
          {title && <Text variant="eyebrow">{title}</Text>}
          <Text isHeading aria-level={1} variant="caption" weight="bold" tone="text">
            {host}
          </Text>
        </View>
      </View>
      <View className="h-2.5 justify-end">
        {progress < 1 && <ProgressBar label={t('common.loading')} value={progress} />}
      </View>
    </View>
  );
}
