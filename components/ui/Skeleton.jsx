import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SCREEN_GAP } from './layout';
import { MotionView } from './MotionView';

const PULSE_PROPS = {
  from: { opacity: 1 },
  animate: { opacity: 0.45 },
  transition: { type: 'timing', duration: 800, loop: true },
};

/** `count` placeholder cards of `height`, which pulse unless motion is reduced. */
export function Skeleton({ count = 3, height = 104 }) {
  const { t } = useTranslation();
  const { isMotionReduced } = useTheme();
  const cards = (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ gap: SCREEN_GAP }}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="rounded-[22px] bg-muted-tint" style={{ height }} />
      ))}
    </View>
  );
  return isMotionReduced ? cards : <MotionView {...PULSE_PROPS}>{cards}</MotionView>;
}
