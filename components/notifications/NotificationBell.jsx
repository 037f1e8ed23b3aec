import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInbox } from '../../hooks/useInbox';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const MAX_SHOWN_COUNT = 99;

export function NotificationBell() {
  const { t } = useTranslation();
  const { unreadCount } = useInbox();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.bell', { count: unreadCount })}
      onPress={() => router.navigate('/inbox')}
    >
      {unreadCount > 0 && (
        <View className="absolute -right-1.5 bottom-8 min-w-5 items-center rounded-full bg-primary px-1.5 py-0.5">
          <Text variant="small" tone="white">
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
}
