// Long work shares the JavaScript thread with the screen. All of it draws on one allowance, or nine
// photos at once would hold the thread nine times as long as one.
/* global performance */
const SLICE_MS = 8;

let sliceStart = -Infinity;
let pause = null;

// A timer, since promises and React Native's setImmediate run before any tap is handled.
const startNextSlice = () =>
  new Promise(resolve => setTimeout(resolve)).then(() => {
    pause = null;
    sliceStart = performance.now();
  });

/** Runs a short `step` in this slice or, if that is used up, after the screen has had its turn. */
export async function inTimeSlice(step) {
  while (pause || performance.now() - sliceStart > SLICE_MS) await (pause ??= startNextSlice());
  return step();
}
