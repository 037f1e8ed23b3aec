import { AccessibilityInfo, Platform } from 'react-native';

export const announceMessage = (message) => AccessibilityInfo.announceForAccessibility(message);

/** Moves the screen reader's focus to a mounted `element`. A browser also scrolls it into view. */
export function focusElement(element) {
  if (!element) return;
  if (Platform.OS === 'web') {
    if (!element.hasAttribute('tabindex') && element.tabIndex < 0) element.tabIndex = -1;
    element.focus();
  } else {
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  }
}
