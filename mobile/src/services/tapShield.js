// Where the next tap would be the second of a pair, and is ignored. TapShield draws it.
import { createEmitter } from '../api/emitter';

const changes = createEmitter();
let shield = null;
let lastTap = null;

function setShield(next) {
  shield = next;
  changes.emit('change');
}

/** Null, {} for the whole window, or {around: {x, y}}. */
export const getShield = () => shield;
export const onShield = listener => changes.on('change', listener);

export function noteTap(point) {
  lastTap = point;
}

/** For something new, which nobody can have aimed at yet. */
export function shieldWindow() {
  lastTap = null;
  setShield({});
}

/** For something that went away. Without a tap, as after Escape, nothing is shielded. */
export const shieldLastTap = () => setShield(lastTap && { around: lastTap });

export const lowerShield = () => setShield(null);
