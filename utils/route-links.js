/** The links that hand a destination to a maps app on `platform`, in order of preference. */
export function getRouteLinks({ lat, lon, name = '' }, platform) {
  const coordinates = `${lat},${lon}`;
  if (platform === 'ios') return [`https://maps.apple.com/?daddr=${coordinates}`];
  const webLink = `https://www.google.com/maps/dir/?api=1&destination=${coordinates}`;
  if (platform !== 'android') return [webLink];
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return [`geo:${coordinates}?q=${coordinates}${label && `(${label})`}`, webLink];
}
