import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useTransportAlerts } from '../../hooks/useTransport';
import { Banner } from '../ui/Banner';

/** The district's first service alert, which opens all of them. */
export function AlertBanner() {
  const { t } = useTranslation();
  const [firstAlert, ...otherAlerts] = useTransportAlerts().data?.items ?? [];
  if (!firstAlert) return null;
  const texts =
    otherAlerts.length > 0
      ? {
          title: firstAlert.title,
          message: t('transport.alerts.more', { count: otherAlerts.length }),
        }
      : { message: firstAlert.title };
  return <Banner {...texts} onPress={() => router.navigate('/transport/alerts')} />;
}
