import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { createCalendarFile } from '../../utils/calendar-file';
import { showToast } from '../../utils/toast';
import { IconButton } from '../ui/IconButton';
import { ShareButton } from '../ui/ShareButton';

export function EventActions({ event }) {
  const { t } = useTranslation();
  const { api, sharing } = useServices();
  const path = `/esemenyek/${event.id}`;
  const shareCalendarFile = () =>
    sharing
      .shareFile(createCalendarFile(event, api.resolveUrl(path)))
      .catch(() => showToast(t('common.shareFailed'), { type: 'error' }));

  return (
    <>
      {!event.isCancelled && (
        <IconButton
          icon="calendar-outline"
          label={t('events.addToCalendar')}
          onPress={shareCalendarFile}
        />
      )}
      <ShareButton title={event.title} path={path} />
    </>
  );
}
