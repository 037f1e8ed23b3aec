import { useState } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { Glows } from './Glows';
import { HeroBar } from './HeroBar';
import { SCREEN_GAP, SCREEN_PADDING, useBottomInset, useIsTabScreen } from './layout';
import { ScreenHeader } from './ScreenHeader';

const VERTICAL_PADDING = 14;
// Just before the text under a cover reaches the buttons.
const HERO_SCROLL_OFFSET = 130;
// In a browser LegendList renders plain DOM, which knows no React Native shorthand or prop.
const HORIZONTAL_PADDING_STYLE = { paddingLeft: SCREEN_PADDING, paddingRight: SCREEN_PADDING };
const KEYBOARD_PROPS = Platform.select({ native: { keyboardShouldPersistTaps: 'handled' } });

/**
 * What Screen and ListScreen share. `renderBody({ header, scrollProps })` returns the scrolling
 * element; `header` is what must scroll with its content.
 */
export function ScreenFrame({ hero, toolbar, footer, resource, renderBody, ...headerProps }) {
  const { colors, isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [isHeroScrolledAway, setIsHeroScrolledAway] = useState(false);
  const isHeaderFixed = !useIsTabScreen() && !isLargeText;
  const titleHeader = !hero && Boolean(headerProps.title) && (
    <View style={{ gap: SCREEN_GAP }}>
      <ScreenHeader {...headerProps} />
      {toolbar}
    </View>
  );

  const header = hero ? (
    <View style={{ marginHorizontal: -SCREEN_PADDING, marginBottom: 6 }}>{hero}</View>
  ) : (
    !isHeaderFixed && titleHeader
  );
  const scrollProps = {
    ...KEYBOARD_PROPS,
    ...(hero && {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        setIsHeroScrolledAway(nativeEvent.contentOffset.y > HERO_SCROLL_OFFSET),
    }),
    contentContainerStyle: {
      ...HORIZONTAL_PADDING_STYLE,
      paddingTop: hero || (titleHeader && isHeaderFixed) ? 0 : VERTICAL_PADDING,
      paddingBottom: (footer ? 0 : bottomInset) + SCREEN_PADDING,
    },
    // On Android the control wraps the scroll view, so adding it later would remount the content.
    refreshControl:
      resource || Platform.OS === 'android' ? (
        <RefreshControl
          enabled={Boolean(resource)}
          refreshing={Boolean(resource?.isRefreshing)}
          onRefresh={() => resource?.refresh()}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      ) : undefined,
  };

  return (
    <View role="main" className="flex-1 bg-background">
      <Glows />
      {/* Android draws edge to edge and no longer resizes the window, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        // The footer's padding for the home indicator may lie under the keyboard.
        keyboardVerticalOffset={footer ? -insets.bottom : 0}
        style={{ flex: 1, paddingTop: insets.top }}
      >
        {hero && <HeroBar {...headerProps} isOpaque={isHeroScrolledAway} />}
        {isHeaderFixed && titleHeader && (
          <View
            style={{
              ...HORIZONTAL_PADDING_STYLE,
              paddingTop: VERTICAL_PADDING,
              paddingBottom: SCREEN_GAP,
            }}
          >
            {titleHeader}
          </View>
        )}
        {renderBody({ header, scrollProps })}
        {footer && (
          <View
            className="gap-2 border-t border-border bg-background"
            style={{
              ...HORIZONTAL_PADDING_STYLE,
              paddingTop: VERTICAL_PADDING,
              paddingBottom: bottomInset + VERTICAL_PADDING,
            }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
