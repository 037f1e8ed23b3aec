import { formatPriceHuf } from '@kapualj/domain/format';
import { MAX_TICKETS_PER_ORDER, countTickets, getMaxQuantity } from '@kapualj/domain/orders';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

function TicketTypeCard({ ticketType: { name, priceHuf, remainingCount }, children }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Card className={isLargeText ? 'gap-3' : 'flex-row items-center gap-3'}>
      <View className={isLargeText ? '' : 'flex-1'}>
        <Text variant="label">
          {`${name} · ${priceHuf > 0 ? formatPriceHuf(priceHuf) : t('events.free')}`}
        </Text>
        <Text variant="caption" tone={remainingCount < MAX_TICKETS_PER_ORDER ? 'warning' : 'muted'}>
          {remainingCount > 0
            ? t('events.remaining', { count: remainingCount })
            : t('events.soldOut')}
        </Text>
      </View>
      {remainingCount > 0 && children}
    </Card>
  );
}

/** The ticket types of `event`, with steppers if there is an `onChange(quantitiesById)`. */
export function TicketSelector({ event, items, onChange }) {
  const { t } = useTranslation();
  const quantitiesById = Object.fromEntries(items.map((item) => [item.ticketTypeId, item.qty]));
  const availableTypes = event.ticketTypes.filter(({ remainingCount }) => remainingCount > 0);

  return (
    <>
      {event.ticketTypes.map((ticketType) => (
        <TicketTypeCard key={ticketType.id} ticketType={ticketType}>
          {onChange && (
            <Stepper
              label={ticketType.name}
              value={quantitiesById[ticketType.id] ?? 0}
              min={availableTypes.length === 1 ? 1 : 0}
              max={getMaxQuantity(event, ticketType, items)}
              onChange={(qty) => onChange({ ...quantitiesById, [ticketType.id]: qty })}
            />
          )}
        </TicketTypeCard>
      ))}
      {countTickets(items) === MAX_TICKETS_PER_ORDER && (
        <Text variant="caption" className="text-center">
          {t('events.orderLimit', { count: MAX_TICKETS_PER_ORDER })}
        </Text>
      )}
    </>
  );
}
