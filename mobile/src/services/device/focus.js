import { AccessibilityInfo } from 'react-native';

/** The props of a view whose contents neither a screen reader nor a keyboard should reach. */
export const OUT_OF_REACH = { 'aria-hidden': true };

/** The props of a view that `holdFocus` is given. */
export const FOCUS_HOLDER = { collapsable: false };

/** Brings the screen reader to a view that has come to the front. */
export function holdFocus(view) {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
