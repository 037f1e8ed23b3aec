import { formatPriceHuf } from '@kapualj/domain/format';
import { countTickets, getTotalHuf } from '@kapualj/domain/orders';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The footer of a purchase step: the total of `items` and a button, which is blocked offline. */
export function TotalBar({ items, errorMessage, ...buttonProps }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <Banner icon="cloud-offline" message={t('tickets.offlineBlock')} />}
      {isOnline && errorMessage && <Banner tone="danger" message={errorMessage} />}
      <View className={isLargeText ? 'gap-2' : 'flex-row items-center justify-between gap-3'}>
        <View
          accessible
          className={isLargeText ? 'flex-row flex-wrap items-center justify-between gap-x-2' : ''}
        >
          <Text variant="caption">{t('tickets.count', { count: countTickets(items) })}</Text>
          <Text variant="title">{formatPriceHuf(getTotalHuf(items))}</Text>
        </View>
        <Button
          className="min-w-36 shrink"
          isDisabled={!isOnline || items.length === 0}
          {...buttonProps}
        />
      </View>
    </>
  );
}
