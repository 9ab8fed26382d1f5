import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export function useHasKeyboard() {
  const [hasKeyboard, setHasKeyboard] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setHasKeyboard(true)),
      Keyboard.addListener('keyboardDidHide', () => setHasKeyboard(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return hasKeyboard;
}
