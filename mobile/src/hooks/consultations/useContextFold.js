import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { settingsChanged } from '../../store/settings';

/** Whether the patient's summary is folded: by the member's choice, or to make room for typing. */
export function useContextFold() {
  const dispatch = useDispatch();
  const isChosen = useSelector(({ settings }) => Boolean(settings.isContextFolded));
  const [hasKeyboard, setHasKeyboard] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setHasKeyboard(true)),
      Keyboard.addListener('keyboardDidHide', () => setHasKeyboard(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);

  const isFolded = isChosen || hasKeyboard;
  function toggle() {
    if (hasKeyboard) Keyboard.dismiss();
    dispatch(settingsChanged({ isContextFolded: !isFolded }));
  }
  return { isFolded, toggle };
}
