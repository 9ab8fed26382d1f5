import { AccessibilityInfo } from 'react-native';

/** The props of a view whose contents neither a screen reader nor a keyboard should reach. */
export const OUT_OF_REACH = { 'aria-hidden': true };

/** The props of a view that `holdFocus` is given. */
export const FOCUS_HOLDER = { collapsable: false };

/** The props of a view that a click can land on without taking the focus from a field. */
export const LEAVES_FOCUS = {};

/** Brings the screen reader to a view that has come to the front. */
export function holdFocus(view) {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
