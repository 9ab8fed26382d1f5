/** Escape stands for the back button, unless it is cancelling a word in an input method. */
export function takeBackButton(onBack) {
  function onKey({ key, repeat, isComposing }) {
    if (key === 'Escape' && !repeat && !isComposing) onBack();
  }
  // Captured, since text inputs keep their keys from bubbling.
  document.addEventListener('keydown', onKey, true);
  return () => document.removeEventListener('keydown', onKey, true);
}
