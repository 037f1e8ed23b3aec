import { isInsideBoundary } from '@kapualj/domain/geo';
import { findNearestAddress } from '@kapualj/domain/streets';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { announceMessage } from '../utils/accessibility';
import { useStreetIndex } from './useStreetIndex';
import { useUserLocation } from './useUserLocation';

/**
 * The report form's `location`, which starts at the GPS position and gets the nearest address.
 * `gpsState` is `locating`, `noFix`, `away` (outside the district) or `null`.
 */
export function useReportLocation({ control, boundary, showPosition }) {
  const { field, fieldState } = useController({ control, name: 'location' });
  const { value: location, onChange } = field;
  const streets = useStreetIndex();
  const userLocation = useUserLocation();
  const [gpsState, setGpsState] = useState(location ? null : 'locating');
  const changeCountRef = useRef(0);

  function setLocation({ lat, lon, address }) {
    changeCountRef.current += 1;
    setGpsState(null);
    onChange({ lat, lon, address: address || undefined });
  }

  function moveToLocation(newLocation) {
    setLocation(newLocation);
    showPosition(newLocation);
  }

  function moveToUser() {
    const changeCount = changeCountRef.current;
    return userLocation.requestPosition().then((position) => {
      // A slow fix must not undo a choice that the user has made in the meantime.
      if (changeCount !== changeCountRef.current) return;
      if (position && isInsideBoundary(position, boundary)) moveToLocation(position);
      else setGpsState(position ? 'away' : 'noFix');
    });
  }

  const startAtUser = useEffectEvent(() => void (location ?? moveToUser()));
  useEffect(() => startAtUser(), []);

  // The street index can load after the position is known.
  const completeAddress = useEffectEvent(() => {
    if (!location || !streets) return;
    if (location.address) announceMessage(location.address);
    if (location.address !== undefined) return;
    onChange({ ...location, address: findNearestAddress(streets, location)?.label ?? null });
  });
  useEffect(() => completeAddress(), [location?.lat, location?.lon, location?.address, streets]);

  return {
    location,
    streets,
    gpsState,
    userLocation,
    errorCode: location
      ? !isInsideBoundary(location, boundary) && 'outside_district'
      : fieldState.error?.message,
    setLocation,
    moveToLocation,
    locateUser() {
      setGpsState('locating');
      return moveToUser();
    },
  };
}
