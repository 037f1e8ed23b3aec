import { formatPriceHuf } from '@kapualj/domain/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatEventSummary } from '../../utils/format-event';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function AmountRow({ label, amountHuf, variant }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant={variant}>{label}</Text>
      <Text variant={variant} weight="bold">
        {formatPriceHuf(amountHuf)}
      </Text>
    </View>
  );
}

export function OrderSummary({ order }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text isHeading variant="heading">
          {order.event.title}
        </Text>
        <Text variant="caption">{formatEventSummary(order.event)}</Text>
      </View>
      <View className="gap-2 border-y border-border py-3">
        {order.items.map(({ ticketTypeId, name, qty, priceHuf }) => (
          <AmountRow key={ticketTypeId} label={`${qty} × ${name}`} amountHuf={qty * priceHuf} />
        ))}
      </View>
      <AmountRow variant="heading" label={t('tickets.checkout.total')} amountHuf={order.totalHuf} />
    </Card>
  );
}
