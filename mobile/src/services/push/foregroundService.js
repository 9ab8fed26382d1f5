// Android's foreground service, which keeps JavaScript running without a screen.
import noop from 'lodash/noop';
import { NativeModules, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { createChannels, onChannel } from './channels';

export const hasForegroundService = Platform.OS === 'android';

let isWanted = false;
let hasStarted = false;
let finishTasks = [];

// React Native runs timers in the background only while a task such as this one is unfinished.
// They also stop while the processor sleeps, and the library holds no wake lock.
notifee.registerForegroundService(async () => {
  if (!isWanted) return;
  NativeModules.WakeLock.acquire();
  await new Promise(finish => finishTasks.push(finish));
});

let lastCall = Promise.resolve();

// The library shows a notification on another thread, so a stop could overtake it and be undone.
function inTurn(call) {
  const result = lastCall.then(call);
  lastCall = result.catch(noop);
  return result;
}

/** Starts the service, or rewords its notification. Android refuses a start in the background. */
export const runForegroundService = ({ title, body }) =>
  inTurn(async () => {
    isWanted = true;
    await createChannels();
    await notifee.displayNotification({
      id: 'reachable',
      title,
      body,
      android: { ...onChannel('reachable'), asForegroundService: true, autoCancel: false },
    });
    hasStarted = true;
  });

export const stopForegroundService = () =>
  inTurn(async () => {
    isWanted = false;
    // The library would start the service in order to stop it, which can crash in the background.
    if (!hasStarted) return;
    hasStarted = false;
    finishTasks.forEach(finish => finish());
    finishTasks = [];
    NativeModules.WakeLock.release();
    await notifee.stopForegroundService();
  });

export const isBatteryOptimised = () => notifee.isBatteryOptimizationEnabled();

export const openBatterySettings = () => notifee.openBatteryOptimizationSettings();
