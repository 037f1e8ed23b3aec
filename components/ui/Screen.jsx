import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useScrollToTopOnTabPress } from '../../hooks/useScrollToTopOnTabPress';
import { SCREEN_GAP } from './layout';
import { ScreenFrame } from './ScreenFrame';

/**
 * A scrolling screen whose `children` are spaced.
 *
 * - `eyebrow`, `title`, `actions` and `onBack` make the header. Outside the tabs it has a back button.
 * - `toolbar`, such as a search field, stays with the header.
 * - `hero` is a full-width cover in place of the title, under floating back and action buttons.
 * - `footer` stays above the keyboard and the home indicator.
 * - `resource` adds pull to refresh.
 */
export function Screen({ scrollRef, children, ...frameProps }) {
  const ownRef = useRef(null);
  const ref = scrollRef ?? ownRef;
  useScrollToTopOnTabPress((options) => ref.current?.scrollTo({ y: 0, ...options }));

  function renderBody({ header, scrollProps }) {
    const contentStyle = { ...scrollProps.contentContainerStyle, gap: SCREEN_GAP };
    return (
      <ScrollView {...scrollProps} ref={ref} tabIndex={0} contentContainerStyle={contentStyle}>
        {header}
        {children}
      </ScrollView>
    );
  }

  return <ScreenFrame renderBody={renderBody} {...frameProps} />;
}
