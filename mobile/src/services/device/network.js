import NetInfo from '@react-native-community/netinfo';

// NetInfo's own probe would call an outside host. Our socket shows whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device joins, leaves or changes a network. Returns the function that stops. */
export function onNetworkChange(onChange) {
  let previous;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    if (isConnected === null) return;
    const current = `${type} ${isConnected}`;
    if (previous && previous !== current) onChange();
    previous = current;
  });
}
