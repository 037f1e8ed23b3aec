import { FILL_COLORS } from '@kapualj/domain/design-tokens';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';
import { FLOATING_SHADOW, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TAB_STYLES = {
  index: { icon: 'home', color: FILL_COLORS.blue },
  events: { icon: 'calendar', color: FILL_COLORS.purple },
  map: { icon: 'map', color: FILL_COLORS.green },
  reports: { icon: 'megaphone', color: FILL_COLORS.orange },
  more: { icon: 'grid', color: FILL_COLORS.slate },
};

// Below this window width, the longest label fits beside four 44 px tabs only without its icon.
const NARROW_WINDOW_WIDTH = 360;

function Tab({ name, isActive, onPress }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const { icon, color } = TAB_STYLES[name];
  const label = t(`common.tabs.${name}`);
  const hasLabel = isActive && !isLargeText;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      className={`h-11 flex-row items-center justify-center gap-2 rounded-full ${isActive ? 'px-4' : 'w-11'}`}
      style={{ backgroundColor: isActive ? color : 'transparent' }}
      onPress={onPress}
    >
      {(!hasLabel || width >= NARROW_WINDOW_WIDTH) && (
        <Icon
          name={isActive ? icon : `${icon}-outline`}
          size={hasLabel ? 20 : 22}
          tone={isActive ? 'white' : 'muted'}
        />
      )}
      {hasLabel && (
        <Text variant="caption" weight="bold" tone="white" maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** The floating pill that replaces the tab navigator's own bar. */
export function TabBar({ state, navigation, insets }) {
  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="navigation"
      className="absolute self-center"
      style={{ bottom: insets.bottom + TAB_BAR_MARGIN }}
    >
      <View
        role="tablist"
        className="flex-row items-center gap-0.5 rounded-full border border-border bg-raised px-[7px]"
        style={{ ...FLOATING_SHADOW, height: TAB_BAR_HEIGHT }}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name}
            isActive={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}
