import { FILL_COLORS } from '@kapualj/domain/design-tokens';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNearbyReports } from '../../hooks/useNearbyReports';
import { useReportLocation } from '../../hooks/useReportLocation';
import { DistrictMap } from '../map/DistrictMap';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { InfoRow } from '../ui/InfoRow';
import { LocationSearch } from './LocationSearch';
import { NearbyReports } from './NearbyReports';
import { getReportErrorText } from './report-labels';
import { createReportPin } from './report-styles';

const DISTRICT_ZOOM = 14;
const HOUSE_ZOOM = 16.5;

export function LocationStep({ control, district, onFollowed }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'reports.location' });
  const mapRef = useRef(null);
  const [category, description] = useWatch({ control, name: ['category', 'description'] });
  const {
    location,
    streets,
    gpsState,
    userLocation,
    errorCode,
    setLocation,
    moveToLocation,
    locateUser,
  } = useReportLocation({
    control,
    boundary: district.boundary,
    showPosition: (position) => mapRef.current?.showPosition(position, HOUSE_ZOOM),
  });
  const nearbyReports = useNearbyReports(category, location);
  const markers = nearbyReports.map((report) => ({
    ...createReportPin(category, report),
    id: report.id,
    color: FILL_COLORS.slate,
    isSmall: true,
  }));
  const missingTitle = t(gpsState === 'locating' ? 'locating' : 'missing');

  return (
    <>
      <LocationSearch streets={streets} onSelect={moveToLocation} />
      <FieldError message={getReportErrorText(errorCode)} />
      {['noFix', 'away'].includes(gpsState) && (
        <Banner
          icon="navigate"
          message={t(userLocation.status === 'blocked' ? 'blocked' : gpsState)}
          onPress={userLocation.status === 'blocked' ? userLocation.openSettings : undefined}
        />
      )}
      <Card padding="none" className="h-64">
        <DistrictMap
          ref={mapRef}
          accessibilityLabel={t('map')}
          initialCenter={location ?? district.center}
          initialZoom={location ? HOUSE_ZOOM : DISTRICT_ZOOM}
          markers={markers}
          pin={location ? createReportPin(category, location) : undefined}
          onPinChange={setLocation}
          userPosition={userLocation.position}
          onLocatePress={locateUser}
        />
      </Card>
      <InfoRow
        icon="location"
        tone={location ? 'warning' : 'muted'}
        title={location ? (location.address ?? t('unnamed')) : missingTitle}
        subtitle={t(location ? 'adjustHint' : 'missingHint')}
      />
      {nearbyReports.length > 0 && (
        <NearbyReports
          reports={nearbyReports}
          position={location}
          hasDescription={Boolean(description)}
          onFollowed={onFollowed}
        />
      )}
    </>
  );
}
