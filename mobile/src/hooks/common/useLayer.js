import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { putLayer, removeLayer } from '../../services/layers';

/**
 * Has OverlayHost draw {role, label, content, onClose} for as long as the caller is mounted.
 * The content follows one commit later, though before anything is painted. So a text input must
 * read its value itself, as TextField does: one passed in from outside would move a phone's caret.
 */
export function useLayer({ isShown = true, ...layer }) {
  const id = useId();
  // A field underneath would go on taking keys. The layer's own fields are not mounted yet.
  useLayoutEffect(() => {
    if (isShown) Keyboard.dismiss();
  }, [isShown]);
  useLayoutEffect(() => putLayer({ id, isShown, ...layer }));
  useLayoutEffect(() => () => removeLayer(id), [id]);
}
