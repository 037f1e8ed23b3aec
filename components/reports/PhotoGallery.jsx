import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { BottomSheet } from '../ui/BottomSheet';
import { Touchable } from '../ui/Touchable';
import { ReportPhoto } from './ReportPhoto';

/** Thumbnails that open in a sheet. Each of `photos` holds the props of a ReportPhoto. */
export function PhotoGallery({ photos }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [viewer, setViewer] = useState({ index: 0, isVisible: false });
  const title = t('reports.photos.name', { number: viewer.index + 1 });
  if (photos.length === 0) return null;

  return (
    <View className="flex-row gap-2">
      {photos.map((photo, index) => (
        <View key={index} className="h-[88px] w-[88px]">
          {/* Beneath the photo, whose own button comes first while data saver holds it back. */}
          <Touchable
            aria-label={t('reports.photos.open', { number: index + 1 })}
            className="absolute inset-0"
            onPress={() => setViewer({ index, isVisible: true })}
          />
          <ReportPhoto {...photo} className="flex-1 rounded-2xl" />
        </View>
      ))}
      <BottomSheet
        title={title}
        isVisible={viewer.isVisible}
        onClose={() => setViewer({ ...viewer, isVisible: false })}
      >
        <ReportPhoto
          {...photos[viewer.index]}
          alt={title}
          contentFit="contain"
          className="w-full rounded-2xl"
          style={{ height: height * 0.6 }}
        />
      </BottomSheet>
    </View>
  );
}
