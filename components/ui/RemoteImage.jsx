import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsDataSaverActive } from '../../hooks/useIsDataSaverActive';
import { CoverArt } from './CoverArt';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * The image at `url`, sized by `className` or `style`, over the CoverArt that `cover` describes.
 * With data saver active it is a button that loads the image, so keep it outside other buttons:
 * MediaCard does that for a card. Other props go to expo-image.
 */
export function RemoteImage({ url, headers, alt = '', cover, className = '', style, ...props }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { isLargeText, isMotionReduced } = useTheme();
  const isDataSaverActive = useIsDataSaverActive();
  const [requestedUrl, setRequestedUrl] = useState(null);
  const uri = url?.startsWith('/') ? api.resolveUrl(url) : url;
  const isDeferred = isDataSaverActive && uri?.startsWith('http') && requestedUrl !== url;

  return (
    <View
      className={`overflow-hidden ${className}`}
      style={[{ pointerEvents: isDeferred ? 'auto' : 'none' }, style]}
    >
      <CoverArt {...cover} />
      {uri && !isDeferred ? (
        <Image
          source={{ uri, headers }}
          recyclingKey={uri}
          accessible={alt !== ''}
          accessibilityLabel={alt}
          transition={isMotionReduced ? 0 : 150}
          style={StyleSheet.absoluteFill}
          {...props}
        />
      ) : null}
      {isDeferred && (
        <Touchable
          aria-label={t('common.tapToLoad')}
          className="absolute inset-0 items-center justify-center gap-1 bg-muted-tint p-1"
          onPress={() => setRequestedUrl(url)}
        >
          <Icon name="cloud-download-outline" size={24} tone="muted" />
          {!isLargeText && (
            <Text variant="small" tone="muted" weight="medium" className="text-center">
              {t('common.tapToLoad')}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}
