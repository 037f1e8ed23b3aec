import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { BackButton } from './BackButton';
import { useIsTabScreen } from './layout';
import { Slanted } from './Slanted';
import { Text } from './Text';

/** `title` takes the accent colour from `accentIndex` on, which defaults to its last word. */
export function ScreenHeader({ eyebrow, title, accentIndex, actions, onBack }) {
  const { isLargeText } = useTheme();
  const isTabScreen = useIsTabScreen();
  const splitIndex = accentIndex ?? title.lastIndexOf(' ') + 1;
  const variant = isTabScreen ? 'screenTitle' : 'stackTitle';
  const isStacked = isLargeText && !isTabScreen;

  const heading = (
    <View className={isStacked ? '' : 'flex-1'}>
      {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
      <Slanted>
        <Text isHeading aria-level={1} variant={variant}>
          {title.slice(0, splitIndex)}
          <Text variant={variant} tone="accent">
            {title.slice(splitIndex)}
          </Text>
        </Text>
      </Slanted>
      {isTabScreen && <View className="mt-1 h-[3px] w-11 rounded-full bg-primary" />}
    </View>
  );
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-center gap-3.5">
        {!isTabScreen && <BackButton onPress={onBack} />}
        {!isStacked && heading}
        {actions && <View className="ml-auto flex-row gap-2">{actions}</View>}
      </View>
      {isStacked && heading}
    </View>
  );
}
