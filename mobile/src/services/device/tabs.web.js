// A browser's tabs share one storage, so each has to follow what the others put there.
const channel = new BroadcastChannel('store');

export const postToOtherTabs = message => channel.postMessage(message);

export const onOtherTabMessage = onMessage =>
  channel.addEventListener('message', ({ data }) => onMessage(data));

/** Starts this tab again when another gives the key a value that `needsRestart`. */
export function restartOnStoredChange(key, needsRestart) {
  window.addEventListener('storage', event => {
    if (event.key === key && needsRestart(JSON.parse(event.newValue))) window.location.reload();
  });
}
