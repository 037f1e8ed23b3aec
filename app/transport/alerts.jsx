import { useTranslation } from 'react-i18next';
import { RouteBadgeRow } from '../../components/transport/RouteBadge';
import { TransportAttribution } from '../../components/transport/TransportAttribution';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListScreen } from '../../components/ui/ListScreen';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../hooks/useNow';
import { useTransportAlerts } from '../../hooks/useTransport';
import { formatUpdateTime } from '../../utils/format-update-time';

const renderAlert = ({ routes, title, description }) => (
  <Card className="gap-2">
    <RouteBadgeRow routes={routes} />
    <Text isHeading variant="label">
      {title}
    </Text>
    <Text>{description}</Text>
  </Card>
);

export default function TransportAlertsScreen() {
  const { t } = useTranslation();
  const alerts = useTransportAlerts();
  const now = useNow();
  const time = alerts.data && formatUpdateTime(alerts.data.fetchedAt, now);
  return (
    <ListScreen
      eyebrow={t(time ? 'transport.updatedAt' : 'transport.eyebrow', { time })}
      title={t('transport.alerts.title')}
      resource={alerts}
      feature="transport"
      renderItem={renderAlert}
      listFooter={<TransportAttribution />}
      empty={
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t('transport.alerts.emptyTitle')}
          message={t('transport.alerts.emptyMessage')}
        />
      }
    />
  );
}
