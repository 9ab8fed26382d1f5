// "Stay reachable". Android can destroy the screens while the service lives, so nothing here
// depends on a component.
import i18next from 'i18next';
import { AppState } from 'react-native';
import { store } from '../../store';
import { connectionChanged } from '../../store/connection';
import { selectStaysReachable } from '../../store/settings';
import { realtime } from '../connection/realtime';
import { getTokens } from '../session/tokens';
import { showAlerts } from './alerts';
import { runForegroundService, stopForegroundService } from './foregroundService';

const report = hasServiceFailed => store.dispatch(connectionChanged({ hasServiceFailed }));

/** Returns the function that stops. */
function start() {
  let status = 'connecting';

  const show = () =>
    runForegroundService({
      title: i18next.t('notifications.reachable.title'),
      body: i18next.t(`notifications.reachable.${status}`),
    }).then(
      () => report(false),
      () => report(true),
    );

  function showStatus(next) {
    if (next === status) return;
    status = next;
    show();
  }

  show();
  // Each return to the app starts the service again, in case Android refused or ended it.
  const appState = AppState.addEventListener('change', state => state === 'active' && show());
  i18next.on('languageChanged', show);
  const stops = [
    () => appState.remove(),
    () => i18next.off('languageChanged', show),
    realtime.on('online', () => showStatus('connected')),
    realtime.on('offline', () => showStatus('connecting')),
    showAlerts(),
    realtime.open(),
    stopForegroundService,
  ];
  return () => stops.forEach(stop => stop());
}

/** From now on, the service runs whenever the member who is signed in has asked for it. */
export function followStayReachable() {
  let isRunning = false;
  let stop;
  store.subscribe(() => {
    const isWanted = selectStaysReachable(store.getState()) && Boolean(getTokens());
    if (isWanted === isRunning) return;
    // Set first, since starting changes the store.
    isRunning = isWanted;
    if (isWanted) stop = start();
    else stop();
  });
}
