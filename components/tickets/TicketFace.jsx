import { formatDateTime } from '@kapualj/domain/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Text } from '../ui/Text';
import { EmptyState } from '../ui/EmptyState';
import { TicketBadges } from './TicketBadges';

const QUIET_ZONE_MODULE_COUNT = 4;
// A signed payload needs at least version 6. A longer one has smaller modules and more margin.
const MIN_MODULE_COUNT = 41;
// Keeps the rounded corners out of the quiet zone.
const FRAME_PADDING = 6;

function TicketQrCode({ ticket, size, isDrawn }) {
  const { t } = useTranslation();
  const codeSize = size - 2 * FRAME_PADDING;
  return (
    <View
      accessible
      accessibilityIgnoresInvertColors
      role="img"
      aria-label={t('tickets.qrCode', { code: ticket.code })}
      className="self-center rounded-[20px] bg-white"
      style={{ width: size, height: size, padding: FRAME_PADDING }}
    >
      {isDrawn && (
        <QRCode
          value={ticket.qrPayload}
          size={codeSize}
          quietZone={(codeSize * QUIET_ZONE_MODULE_COUNT) / MIN_MODULE_COUNT}
          color="black"
          backgroundColor="white"
        />
      )}
    </View>
  );
}

/** One ticket's QR code, name and state. A void ticket shows why it has no code. */
export function TicketFace({ ticket, isPast, size, isDrawn }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {ticket.status === 'void' ? (
        <EmptyState
          icon="close-circle"
          tone="danger"
          title={t(ticket.event.isCancelled ? 'tickets.voidCancelled' : 'tickets.void')}
          message={ticket.refundStatus && t(`tickets.refundDetail.${ticket.refundStatus}`)}
        />
      ) : (
        <TicketQrCode ticket={ticket} size={size} isDrawn={isDrawn} />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="label" className="grow">{`${ticket.ticketTypeName} · ${ticket.code}`}</Text>
        <TicketBadges ticket={ticket} isPast={isPast} />
      </View>
      {ticket.status === 'used' && (
        <Text variant="caption">
          {t('tickets.usedAt', { time: formatDateTime(ticket.usedAt) })}
        </Text>
      )}
    </View>
  );
}
