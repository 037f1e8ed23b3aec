import { memo } from 'react';
import useSWRImmutable from 'swr/immutable';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { RemoteImage } from '../ui/RemoteImage';

const COVER = { gradient: 'slate', icon: 'image', iconSize: 32 };

/**
 * The photo that file storage holds under `name`, or the private one at `url`. Memoised, because in a
 * browser expo-image fetches a source with headers again at each render.
 */
export const ReportPhoto = memo(function ReportPhoto({ name, url, ...imageProps }) {
  const { fileStorage } = useServices();
  const { accessToken } = useSession();
  const { data: fileUri } = useSWRImmutable(name && ['file', name], () =>
    fileStorage.getFileUri(name),
  );
  const source =
    url && accessToken
      ? { url, headers: { authorization: `Bearer ${accessToken}` } }
      : { url: fileUri };
  // A disk cache would keep the photo on the device after sign-out.
  return <RemoteImage cachePolicy="memory" cover={COVER} {...source} {...imageProps} />;
});
