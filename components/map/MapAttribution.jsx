import { ATTRIBUTION_URL } from '@kapualj/domain/map-format';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The credit that the map data's licence requires. A preview may sit in a button, so it has no link. */
export function MapAttribution({ bottomInset, backgroundColor, isLink }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const position = { position: 'absolute', left: bottomInset > 0 ? 16 : 10, bottom: bottomInset };
  const credit = (
    <Text
      variant="small"
      weight="regular"
      tone="muted"
      maxScale={1.1}
      className="mb-1.5 overflow-hidden rounded-md px-1.5"
      style={[{ backgroundColor }, !isLink && position]}
    >
      {t('map.attribution')}
    </Text>
  );
  if (!isLink) return credit;
  return (
    <Touchable
      role="link"
      className="min-h-11 max-w-[75%] justify-end"
      style={position}
      onPress={() => openLink(ATTRIBUTION_URL)}
    >
      {credit}
    </Touchable>
  );
}
