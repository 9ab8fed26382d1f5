import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { checkDeviceOwner, enrolDeviceOwner } from '../../services/device/biometrics';
import { watchIdleness } from '../../services/device/idleness';
import { postToOtherTabs } from '../../services/device/tabs';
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

  const isUnlocked = isOn && state !== 'locked';
  useEffect(() => {
    if (isUnlocked) return watchIdleness(usedAt => isPastGrace(usedAt) && setState('locked'));
  }, [isUnlocked]);

  return { state, unlock };
}

function usePromptTexts() {
  const { t } = useTranslation();
  return {
    appName: t('common.appName'),
    promptMessage: t('lock.prompt'),
    fallbackPromptMessage: t('lock.usePasscode'),
    cancelButtonText: t('common.cancel'),
  };
}

export function useOwnerCheck() {
  const texts = usePromptTexts();
  const credentialId = useSelector(({ settings }) => settings.lockCredentialId);
  return () => checkDeviceOwner(texts, credentialId);
}

export function useAppLockSetting() {
  const dispatch = useDispatch();
  const texts = usePromptTexts();

  function save(isAppLockOn, lockCredentialId = null) {
    const change = settingsChanged({ isAppLockOn, lockCredentialId });
    dispatch(change);
    // Another tab would stay open, and later store its own settings over these.
    postToOtherTabs(change);
  }

  return {
    isOn: useSelector(selectIsAppLockOn),
    turnOff: () => save(false),
    /** Tries the device's check first, which shows that the user will be able to get back in. */
    async turnOn(acceptsCodesOnly) {
      const { outcome, credentialId } = await enrolDeviceOwner(texts);
      if (outcome === 'passed' || (outcome === 'unavailable' && (await acceptsCodesOnly()))) {
        save(true, credentialId);
      }
    },
  };
}
