/** Makes calls of `work` wait for each other, for work that takes a lot of memory. */
export function oneAtATime(work) {
  let previous = Promise.resolve();
  return (...values) => {
    const result = previous.then(() => work(...values));
    // Without the result, which would otherwise stay in memory until the next call.
    previous = Promise.allSettled([result]).then(() => {});
    return result;
  };
}
