import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';

/** What stands in for the nearby stops while `location`, from `useUserLocation`, has no position. */
export function LocationPrompt({ location: { status, requestPosition, openSettings } }) {
  const { t } = useTranslation();
  if (status === 'loading') return null;
  if (status === 'granted') {
    return <Banner tone="accent" icon="locate" message={t('transport.location.locating')} />;
  }
  const isUnavailable = status === 'unavailable';
  const action =
    status === 'blocked'
      ? { label: t('common.openSettings'), onPress: () => openSettings() }
      : { label: t('transport.location.allow'), icon: 'locate', onPress: requestPosition };
  return (
    <EmptyState
      icon="search"
      title={t('transport.location.title')}
      message={t(isUnavailable ? 'transport.location.unavailable' : 'transport.location.denied')}
      action={!isUnavailable && { variant: 'secondary', ...action }}
    />
  );
}
