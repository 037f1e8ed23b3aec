import { useTranslation } from 'react-i18next';
import { formatDataAge } from '../../utils/format-data-age';
import { Badge } from '../ui/Badge';

export function StaleDataNotice({ fetchedAt, now }) {
  const { t } = useTranslation();
  const label = t('transport.departures.stale', { age: formatDataAge(fetchedAt, now) });
  return <Badge icon="time" tone="warning" label={label} />;
}
