import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const WEATHER_ICONS = {
  clear_day: 'sunny',
  clear_night: 'moon',
  partly_cloudy_day: 'partly-sunny',
  partly_cloudy_night: 'cloudy-night',
  cloudy: 'cloudy',
  fog: 'reorder-four',
  rain: 'rainy',
  sleet: 'rainy',
  snow: 'snow',
  thunder: 'thunderstorm',
};

const formatDegrees = (celsius) => String(Math.round(celsius)).replace('-', '−');

/** The minimum and maximum belong to one day, so they show only while `isToday`. */
export function WeatherSummary({ weather: { tempC, minC, maxC, code }, isToday }) {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row items-center gap-3">
      <View accessible role="img" aria-label={t([`home.weather.${code}`, 'home.weather.unknown'])}>
        <Icon name={WEATHER_ICONS[code] ?? 'thermometer'} size={46} tone="white" />
      </View>
      <View accessible className="shrink">
        <Text variant="display" tone="white">
          {t('home.temperature', { value: formatDegrees(tempC) })}
        </Text>
        {isToday && (
          <Text variant="caption" tone="white">
            {t('home.temperatureRange', { min: formatDegrees(minC), max: formatDegrees(maxC) })}
          </Text>
        )}
      </View>
    </View>
  );
}
