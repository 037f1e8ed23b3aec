import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { Banner } from '../ui/Banner';

export function ExpiredSessionBanner() {
  const { t } = useTranslation();
  const { isExpired } = useSession();
  if (!isExpired) return null;
  return <Banner message={t('more.sessionExpired')} onPress={() => router.navigate('/sign-in')} />;
}
