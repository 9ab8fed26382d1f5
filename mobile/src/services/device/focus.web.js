export const OUT_OF_REACH = { inert: true };

export const FOCUS_HOLDER = { tabIndex: -1 };

export const LEAVES_FOCUS = { onMouseDown: event => event.preventDefault() };

const lastFocused = new WeakMap();

/**
 * Puts the focus back where it last was in a view that has come to the front. Failing that, the
 * view takes it rather than a button, which a second Enter would press.
 */
export function holdFocus(view) {
  const earlier = lastFocused.get(view);
  const isOnScreen = earlier && !earlier.closest('[aria-hidden="true"]');
  for (const target of isOnScreen ? [earlier, view] : [view]) {
    if (!view.contains(document.activeElement)) target.focus({ preventScroll: true });
  }
  const note = () => lastFocused.set(view, document.activeElement);
  note();
  view.addEventListener('focusin', note);
  return () => view.removeEventListener('focusin', note);
}
