import { hasEventEnded } from '@kapualj/domain/events';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { announceMessage } from '../../utils/accessibility';
import { formatEventSummary } from '../../utils/format-event';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SCREEN_PADDING } from '../ui/layout';
import { Text } from '../ui/Text';
import { TicketFace } from './TicketFace';

const CARD_BORDER_WIDTH = 1;
const PAGE_PADDING = 16;
const MAX_CODE_SIZE = 420;

/** The tickets of one order, one at a time. A swipe or the two buttons turn the page. */
export function TicketPager({ tickets, index, onIndexChange }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const pageWidth = useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_BORDER_WIDTH);
  const { event } = tickets[index];
  const isPast = hasEventEnded(event, useNow());
  const getPosition = (pageIndex) =>
    t('tickets.position', { number: pageIndex + 1, total: tickets.length });

  function selectPage(pageIndex) {
    if (pageIndex === index || !tickets[pageIndex]) return;
    onIndexChange(pageIndex);
    announceMessage(getPosition(pageIndex));
  }

  function showPage(pageIndex) {
    scrollRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: false });
    selectPage(pageIndex);
  }

  return (
    <Card padding="none" className="gap-3 py-4">
      <View className="gap-0.5 px-4">
        <Text isHeading variant="heading" className="text-center">
          {event.title}
        </Text>
        <Text variant="caption" className="text-center">
          {formatEventSummary(event)}
        </Text>
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={() => showPage(index)}
        onScroll={({ nativeEvent }) =>
          selectPage(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {tickets.map((ticket, pageIndex) => (
          <View
            key={ticket.id}
            aria-hidden={pageIndex !== index}
            style={{ width: pageWidth, paddingHorizontal: PAGE_PADDING }}
          >
            <TicketFace
              ticket={ticket}
              isPast={isPast}
              size={Math.min(pageWidth - 2 * PAGE_PADDING, MAX_CODE_SIZE)}
              isDrawn={Math.abs(pageIndex - index) <= 1}
            />
          </View>
        ))}
      </ScrollView>
      {tickets.length > 1 && (
        <View className="mx-4 flex-row items-center gap-2 border-t border-border pt-3">
          <IconButton
            isCompact
            icon="chevron-back"
            label={t('tickets.previous')}
            isDisabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
          <Text variant="caption" weight="bold" className="flex-1 text-center">
            {getPosition(index)}
          </Text>
          <IconButton
            isCompact
            icon="chevron-forward"
            label={t('tickets.next')}
            isDisabled={index === tickets.length - 1}
            onPress={() => showPage(index + 1)}
          />
        </View>
      )}
    </Card>
  );
}
