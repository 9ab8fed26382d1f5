// A tap on a notification waits here until the app is unlocked and can open its screen.
let listener = null;
let waiting = null;

export function relayTap(data) {
  if (listener) listener(data);
  else waiting = data;
}

/** Returns the function that stops listening. */
export function listenForTaps(handler) {
  listener = handler;
  if (waiting) handler(waiting);
  waiting = null;
  return () => {
    listener = null;
  };
}
