import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { checkDeviceOwner } from '../../services/device/biometrics';
import { selectUser } from '../../store/session';
import { selectIsAppLockOn, settingsChanged } from '../../store/settings';

const GRACE_MS = 5 * 60000;

/** A clock that was set back counts as a long absence. */
function isPastGrace(leftAt) {
  const awayMs = Date.now() - leftAt;
  return awayMs >= GRACE_MS || awayMs < 0;
}

/** The lock's state, as in useLockState, and the function that opens it. It starts locked. */
export function useAppLock() {
  const isOn = useSelector(root => selectIsAppLockOn(root) && Boolean(selectUser(root)));
  const [state, setState] = useState(isOn ? 'locked' : 'open');
  const leftAt = useRef(null);

  const unlock = useCallback(() => {
    const isActive = AppState.currentState === 'active';
    leftAt.current = isActive ? null : Date.now();
    setState(isActive ? 'open' : 'covered');
  }, []);

  useEffect(() => {
    if (!isOn) return;
    const subscription = AppState.addEventListener('change', appState => {
      const isActive = appState === 'active';
      leftAt.current ??= Date.now();
      const onReturn = isPastGrace(leftAt.current) ? 'locked' : 'open';
      if (isActive) leftAt.current = null;
      setState(current => {
        if (current === 'locked') return current;
        return isActive ? onReturn : 'covered';
      });
    });
    return () => {
      subscription.remove();
      leftAt.current = null;
      setState('open');
    };
  }, [isOn]);

  return { state, unlock };
}

export function useOwnerCheck() {
  const { t } = useTranslation();
  return () =>
    checkDeviceOwner({
      promptMessage: t('lock.prompt'),
      fallbackPromptMessage: t('lock.usePasscode'),
      cancelButtonText: t('common.cancel'),
    });
}

export function useAppLockSetting() {
  const dispatch = useDispatch();
  return [
    useSelector(selectIsAppLockOn),
    isAppLockOn => dispatch(settingsChanged({ isAppLockOn })),
  ];
}
