import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../utils/toast';
import { IconButton } from './IconButton';

/** Shares the link to the server's public page at `path`. */
export function ShareButton({ title, path }) {
  const { t } = useTranslation();
  const { api, sharing } = useServices();
  const shareLink = () =>
    sharing
      .shareLink({ title, url: api.resolveUrl(path) })
      .catch(() => showToast(t('common.shareFailed'), { type: 'error' }));
  return <IconButton icon="share-outline" label={t('common.share')} onPress={shareLink} />;
}
