import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MessageCard } from '../components/notifications/MessageCard';
import { SignInPrompt } from '../components/session/SignInPrompt';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { ListScreen } from '../components/ui/ListScreen';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useInbox } from '../hooks/useInbox';
import { markMessagesRead } from '../services/inbox';
import { getErrorMessage } from '../utils/error-message';
import { showToast } from '../utils/toast';

const renderMessage = (message) => <MessageCard message={message} />;

export default function InboxScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'notifications' });
  const services = useServices();
  const { user } = useSession();
  const inbox = useInbox();

  const markAllRead = () =>
    markMessagesRead(services).catch((error) =>
      showToast(getErrorMessage(error), { type: 'error' }),
    );

  return (
    <ListScreen
      eyebrow={t('inbox.eyebrow')}
      title={t('inbox.title')}
      actions={
        user && (
          <IconButton
            icon="options-outline"
            label={t('inbox.settings')}
            onPress={() => router.navigate('/settings/notifications')}
          />
        )
      }
      resource={user ? inbox : undefined}
      renderItem={renderMessage}
      empty={
        user ? (
          <EmptyState
            icon="notifications"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
          />
        ) : (
          <SignInPrompt
            icon="notifications"
            title={t('guest.title')}
            message={t('guest.message')}
          />
        )
      }
    >
      {inbox.unreadCount > 0 && (
        <Button
          isCompact
          variant="secondary"
          icon="checkmark-done"
          label={t('inbox.markAllRead')}
          onPress={markAllRead}
        />
      )}
    </ListScreen>
  );
}
