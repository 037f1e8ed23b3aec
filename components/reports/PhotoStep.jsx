import { MAX_PHOTO_COUNT } from '@kapualj/domain/reports';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { MenuRow } from '../ui/MenuRow';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { ReportPhoto } from './ReportPhoto';

const SOURCE_STYLES = {
  camera: { icon: 'camera', tone: 'accent' },
  gallery: { icon: 'images', tone: 'purple' },
};

/** Takes the result of `useReportPhotos` as props, with the form's `photoNames`. */
export function PhotoStep({ photoNames, isBusy, addPhotos, removePhoto }) {
  const { t } = useTranslation();
  return (
    <>
      <Text tone="muted">{t('reports.photos.hint', { count: MAX_PHOTO_COUNT })}</Text>
      {Object.entries(SOURCE_STYLES).map(([source, style]) => (
        <MenuRow
          key={source}
          {...style}
          label={t(`reports.photos.${source}`)}
          isDisabled={isBusy || photoNames.length >= MAX_PHOTO_COUNT}
          onPress={() => addPhotos(source)}
        />
      ))}
      <View className="-mx-1 flex-row">
        {photoNames.map((name, index) => (
          <View key={name} className="w-1/3 px-1">
            <ReportPhoto
              name={name}
              alt={t('reports.photos.name', { number: index + 1 })}
              className="h-36 rounded-[20px]"
            />
            <View className="absolute right-2 top-1">
              <IconButton
                isCompact
                icon="close"
                tone="danger"
                label={t('reports.photos.remove', { number: index + 1 })}
                onPress={() => removePhoto(name)}
              />
            </View>
          </View>
        ))}
      </View>
      {isBusy && (
        <View role="status" className="flex-row items-center justify-center gap-2">
          <Spinner />
          <Text tone="muted">{t('reports.photos.preparing')}</Text>
        </View>
      )}
    </>
  );
}
