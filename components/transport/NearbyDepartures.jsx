import { useTranslation } from 'react-i18next';
import { useConfig } from '../../hooks/useConfig';
import { useNearbyStops } from '../../hooks/useTransport';
import { StopCard } from './StopCard';

/** The next departures from the stop nearest to a venue's `position`, if one is known. */
export function NearbyDepartures({ position }) {
  const { t } = useTranslation();
  const isEnabled = useConfig().data?.features.transport;
  const [nearestStop] = useNearbyStops(isEnabled ? position : null).stops;
  if (!nearestStop) return null;
  return <StopCard stop={nearestStop} heading={t('transport.nearby.venueHeading')} />;
}
