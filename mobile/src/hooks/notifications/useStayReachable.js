import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { confirm } from '../../services/feedback';
import {
  hasForegroundService,
  isBatteryOptimised,
  openBatterySettings,
} from '../../services/push/foregroundService';
import { selectUser } from '../../store/session';
import { selectMembership, selectStaysReachable, settingsChanged } from '../../store/settings';
import { useIsAppActive, useIsCovered } from '../common/useIsInFront';
import { useDuty } from '../duty/useDuty';
import { useLockState } from '../lock/useLockState';

/** Gives whether it is on, and the function that changes that. */
export function useStayReachable() {
  const dispatch = useDispatch();
  const membership = useSelector(selectMembership);
  return [
    useSelector(selectStaysReachable),
    isOn => dispatch(settingsChanged({ staysReachableFor: isOn ? membership : null })),
  ];
}

/** Looks again at each return to the app, which may be from the battery settings. */
export function useIsBatteryOptimised() {
  const [isOptimised, setIsOptimised] = useState(false);
  const isActive = useIsAppActive();
  useEffect(() => {
    if (isActive) isBatteryOptimised().then(setIsOptimised);
  }, [isActive]);
  return isOptimised;
}

export function useOwnDuty(options) {
  const me = useSelector(selectUser);
  const { data, isStale } = useDuty(options);
  const onDuty = data?.onDuty;
  return { isOnDuty: Boolean(me) && onDuty?.userId === me.id, reason: onDuty?.reason, isStale };
}

async function offer(turnOn) {
  const ask = (name, confirmLabel) =>
    confirm({
      title: t(`notifications.reachable.${name}Title`),
      message: t(`notifications.reachable.${name}`),
      confirmLabel,
      cancelLabel: t('notifications.reachable.notNow'),
    });
  if (!(await ask('offer', t('notifications.reachable.title')))) return;
  turnOn();
  if (!(await isBatteryOptimised())) return;
  if (await ask('battery', t('notifications.reachable.openBattery'))) openBatterySettings();
}

/** Asks whoever is on duty: once on each day of a shift, and only once if it just falls to them. */
export function useStayReachableOffer() {
  const dispatch = useDispatch();
  const [isOn, setIsOn] = useStayReachable();
  const membership = useSelector(selectMembership);
  const lastOffer = useSelector(({ settings }) => settings.lastReachableOffer);
  const isActive = useIsAppActive();
  const isOpen = useLockState() === 'open';
  const isCovered = useIsCovered();
  const mayAsk = hasForegroundService && isActive && isOpen && !isCovered;
  const { isOnDuty, reason, isStale } = useOwnDuty({ enabled: mayAsk });
  const day = reason === 'owner' ? '' : new Date().toDateString();
  // A stale answer may be a whole shift old.
  const thisOffer = mayAsk && isOnDuty && !isStale ? `${membership} ${day}` : null;

  const makeOffer = useEffectEvent(() => {
    dispatch(settingsChanged({ lastReachableOffer: thisOffer }));
    if (!isOn) offer(() => setIsOn(true));
  });
  useEffect(() => {
    if (thisOffer && thisOffer !== lastOffer) makeOffer();
  }, [thisOffer, lastOffer]);
}
