let entryToKeep = null;

// Undoes a move that could not be refused. Added before the app's navigation adds its own listener,
// so that it hears of neither the move nor the return.
window.addEventListener('popstate', event => {
  if (!entryToKeep) return;
  const { navigation } = window;
  const isGone = entryToKeep.index === -1;
  if (!isGone) event.stopImmediatePropagation();
  if (isGone || navigation.currentEntry.key === entryToKeep.key) entryToKeep = null;
  else navigation.traverseTo(entryToKeep.key);
});

/** Takes the browser's Back, and Escape unless it is cancelling a word in an input method. */
export function takeBackButton(onBack) {
  function onKey({ key, repeat, isComposing }) {
    if (key === 'Escape' && !repeat && !isComposing) onBack();
  }
  function onNavigate(event) {
    const { navigationType, userInitiated, destination } = event;
    if (navigationType !== 'traverse' || !userInitiated || !destination.sameDocument) return;
    // A browser lets a page refuse only one Back between two touches of the page.
    if (event.cancelable) event.preventDefault();
    else entryToKeep ??= window.navigation.currentEntry;
    onBack();
  }
  const listening = new AbortController();
  const { signal } = listening;
  // Captured, since text inputs keep their keys from bubbling.
  document.addEventListener('keydown', onKey, { capture: true, signal });
  window.navigation?.addEventListener('navigate', onNavigate, { signal });
  return () => listening.abort();
}
