import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { createCalendarFile } from '../../utils/calendar-file';
import { showToast } from '../../utils/toast';
import { IconButton } from '../ui/IconButton';

export function EventActions({ event }) {
  const { t } = useTranslation();
  const { api, sharing } = useServices();
  const url = api.resolveUrl(`/esemenyek/${event.id}`);
  const showFailure = () => showToast(t('events.shareFailed'), { type: 'error' });

  return (
    <>
      {!event.isCancelled && (
        <IconButton
          icon="calendar-outline"
          label={t('events.addToCalendar')}
          onPress={() => sharing.shareFile(createCalendarFile(event, url)).catch(showFailure)}
        />
      )}
      <IconButton
        icon="share-outline"
        label={t('common.share')}
        onPress={() => sharing.shareLink({ title: event.title, url }).catch(showFailure)}
      />
    </>
  );
}
