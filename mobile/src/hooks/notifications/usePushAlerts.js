import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { updateMe } from '../../api/accounts';
import { showAlerts } from '../../services/push/alerts';
import { hasNotificationPermission } from '../../services/push/notifications';
import { pushGateway } from '../../services/push/pushGateway';
import { useIsAppActive } from '../common/useIsInFront';
import { useLiveEvent } from '../common/useLiveEvent';
import { useLockState } from '../lock/useLockState';
import { useStayReachableOffer } from './useStayReachable';

/** Gives the server this device's token. True while notifications are refused. */
function usePushRegistration() {
  const [isRefused, setIsRefused] = useState(false);
  const hasAsked = useRef(false);

  // The user is asked once a start. After that the app only looks at what they have allowed.
  async function register() {
    const mayRegister = !hasAsked.current || (await hasNotificationPermission());
    hasAsked.current = true;
    const pushToken = mayRegister && (await pushGateway.register());
    setIsRefused(!pushToken);
    if (pushToken) await updateMe({ pushToken });
  }
  // After a failure, the next connection tries again.
  const tryToRegister = () => register().catch(() => {});
  useLiveEvent('online', tryToRegister);

  const isActive = useIsAppActive();
  const followSystemSettings = useEffectEvent(() => hasAsked.current && tryToRegister());
  useEffect(() => {
    if (isActive) followSystemSettings();
  }, [isActive]);

  return isRefused;
}

/** Shows alerts, and hands a tapped one's ids to `onOpen` once unlocked. True if they are refused. */
export function usePushAlerts(onOpen) {
  const isOpen = useLockState() === 'open';

  useEffect(showAlerts, []);
  useStayReachableOffer();
  useEffect(() => {
    if (isOpen) return pushGateway.openFromNotification(onOpen);
  }, [isOpen, onOpen]);

  return usePushRegistration();
}
