const SIGNS_OF_USE = ['pointerdown', 'pointermove', 'wheel', 'keydown', 'input', 'click'];
const CHECK_EVERY_MS = 1000;

/** Keeps calling `check` with the time of the page's last use. Returns the function that stops. */
export function watchIdleness(check) {
  let usedAt = Date.now();
  function noteUse() {
    // Timers stand still while a computer sleeps, so the move that wakes it may come first.
    check(usedAt);
    usedAt = Date.now();
  }
  const listening = new AbortController();
  const options = { capture: true, passive: true, signal: listening.signal };
  SIGNS_OF_USE.forEach(type => document.addEventListener(type, noteUse, options));
  document.addEventListener('visibilitychange', () => check(usedAt), options);
  const timer = setInterval(() => check(usedAt), CHECK_EVERY_MS);
  return () => {
    listening.abort();
    clearInterval(timer);
  };
}
