import { hasEventEnded, isEventOnSale, isFreeEntry } from '@kapualj/domain/events';
import { getTotalHuf } from '@kapualj/domain/orders';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { useNow } from '../../hooks/useNow';
import { useOrderCreation } from '../../hooks/useOrderCreation';
import { useOrders } from '../../hooks/useOrders';
import { getErrorMessage } from '../../utils/error-message';
import { formatEventTime } from '../../utils/format-event';
import { getSelectedItems } from '../../utils/ticket-selection';
import { PendingOrderBanner } from '../checkout/PendingOrderBanner';
import { TotalBar } from '../checkout/TotalBar';
import { NearbyDepartures } from '../transport/NearbyDepartures';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { InfoRow } from '../ui/InfoRow';
import { RemoteImage } from '../ui/RemoteImage';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { EventActions } from './EventActions';
import { EVENT_COVER } from './EventCard';
import { TicketSelector } from './TicketSelector';

/** The key under `events.closed` that says why no ticket can be ordered, if there is a reason. */
function getClosedReason(event, config, now) {
  if (event.isCancelled) return isFreeEntry(event) ? 'cancelled' : 'cancelledWithRefund';
  if (hasEventEnded(event, now)) return 'ended';
  if (event.status === 'sold_out') return 'soldOut';
  if (isFreeEntry(event) || !config) return null;
  const isPayable = config.isPaymentAvailable || event.ticketTypes.some((type) => !type.priceHuf);
  return config.features.ticketSales && isPayable ? null : 'salesDisabled';
}

export function EventDetail({ resource }) {
  const { t } = useTranslation();
  const event = resource.data;
  const { place } = event;
  const now = useNow();
  const closedReason = getClosedReason(event, useConfig().data, now);
  const pendingOrder = useOrders().pendingOrders.find(({ eventId }) => eventId === event.id);
  const orderCreation = useOrderCreation();
  const [quantitiesById, setQuantitiesById] = useState(null);
  const items = getSelectedItems(event, quantitiesById);
  const canOrder = !closedReason && !isFreeEntry(event);

  const footer = canOrder && (
    <TotalBar
      items={items}
      errorMessage={orderCreation.error && getErrorMessage(orderCreation.error, 'tickets')}
      label={t(items.length > 0 && getTotalHuf(items) === 0 ? 'events.register' : 'events.buy')}
      isLoading={orderCreation.isPending}
      onPress={() => orderCreation.runAction(items.map(({ priceHuf, ...item }) => item))}
    />
  );
  const hero = (
    <RemoteImage
      url={event.imageUrl}
      alt={event.imageAlt}
      cover={{ ...EVENT_COVER, iconSize: 72 }}
      className="h-52"
    />
  );

  return (
    <Screen
      resource={resource}
      hero={hero}
      actions={<EventActions event={event} />}
      footer={footer}
    >
      <ResourceView resource={resource} />
      <View className="gap-0.5">
        <Text variant="eyebrow">{event.category}</Text>
        <Text isHeading aria-level={1} variant="headline">
          {event.title}
        </Text>
      </View>
      {pendingOrder && <PendingOrderBanner order={pendingOrder} />}
      {closedReason && !pendingOrder && (
        <Banner
          tone={event.isCancelled ? 'danger' : 'warning'}
          message={t(`events.closed.${closedReason}`)}
        />
      )}
      <View className="gap-1">
        <InfoRow icon="time" tone="purple" {...formatEventTime(event)} />
        <InfoRow
          icon="location"
          tone="success"
          title={place.name}
          subtitle={place.address}
          onPress={() => router.dismissTo(`/map?placeId=${place.id}`)}
        />
      </View>
      {event.description !== '' && <Text selectable>{event.description}</Text>}
      {isFreeEntry(event) && !closedReason && (
        <Badge icon="checkmark-circle" tone="success" label={t('events.freeEntry')} />
      )}
      {isEventOnSale(event, now) && (
        <TicketSelector event={event} items={items} onChange={canOrder && setQuantitiesById} />
      )}
      <NearbyDepartures position={place} />
    </Screen>
  );
}
