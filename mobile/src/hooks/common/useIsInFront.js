import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getLayers, onLayers, topOf } from '../../services/layers';
import { useLockState } from '../lock/useLockState';

function watchAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription?.remove();
}

export const useIsAppActive = () =>
  useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');

/** Whether the user can be looking at this screen right now. */
export function useIsInFront() {
  const isActive = useIsAppActive();
  const isUnlocked = useLockState() === 'open';
  return useIsFocused() && isActive && isUnlocked;
}

/** Whether a sheet, the picture viewer or a confirmation lies over the screen in front. */
export const useIsCovered = () => useSyncExternalStore(onLayers, () => Boolean(topOf(getLayers())));
