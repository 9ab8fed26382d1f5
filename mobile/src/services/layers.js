// The sheets, viewers and confirmations that are open, lowest first. OverlayHost draws them.
import { createEmitter } from '../api/emitter';
import { shieldLastTap, shieldWindow } from './tapShield';

const changes = createEmitter();
let layers = [];

export const topOf = open => open.findLast(layer => layer.isShown);

function setLayers(next) {
  const top = topOf(next);
  if (top && !layers.some(({ id, isShown }) => isShown && id === top.id)) shieldWindow();
  else if (top?.id !== topOf(layers)?.id) shieldLastTap();
  layers = next;
  changes.emit('change');
}

export const getLayers = () => layers;
export const onLayers = listener => changes.on('change', listener);

/** A new layer goes on top, and a known one keeps its place. */
export function putLayer(layer) {
  const known = layers.find(({ id }) => id === layer.id);
  setLayers(known ? layers.map(old => (old === known ? layer : old)) : [...layers, layer]);
}

export const removeLayer = id => setLayers(layers.filter(layer => layer.id !== id));
