import { useRef, useState } from 'react';
import { DOUBLE_TAP_MS } from '../../config/taps';

/**
 * If `onPress` returns a promise, further presses are ignored until it has settled, and for as long
 * as a double tap lasts: quick work is over before the second tap lands.
 */
export function useSinglePress(onPress) {
  const [isHeld, setIsHeld] = useState(false);
  // Two presses can arrive before the next render.
  const isHeldNow = useRef(false);

  function hold(isOn) {
    isHeldNow.current = isOn;
    setIsHeld(isOn);
  }

  function press() {
    if (isHeldNow.current) return;
    const work = onPress();
    if (!work?.then) return;
    hold(true);
    const pause = new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_MS));
    Promise.resolve(work).finally(() => pause.then(() => hold(false)));
  }

  return { press, isHeld };
}
