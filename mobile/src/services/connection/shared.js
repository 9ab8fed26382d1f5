/**
 * Lets several holders use one running thing. `start` returns the function that stops it, and so
 * does the result: the first holder starts it, and the last to let go stops it.
 */
export function shared(start) {
  const holders = new Set();
  let stop;
  return () => {
    const release = () => void (holders.delete(release) && holders.size === 0 && stop());
    if (holders.size === 0) stop = start();
    holders.add(release);
    return release;
  };
}
