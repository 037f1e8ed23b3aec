import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatUpdateTime } from '../../utils/format-update-time';
import { Banner } from './Banner';

/** Tells the age of the saved copy that `resource` shows. Pressing it tries the network again. */
export function OfflineBanner({ resource }) {
  const { t } = useTranslation();
  const time = formatUpdateTime(resource.updatedAt, useNow(MINUTE_MS));
  return (
    <Banner
      icon="cloud-offline"
      actionIcon="refresh"
      message={t('common.lastUpdated', { time })}
      onPress={() => resource.refresh()}
    />
  );
}
