// Decides whether our server answers. One failure proves little, so it is asked directly.
import { AppState } from 'react-native';
import { request, serverEvents } from '../api/client';
import { store } from '../store';
import { connectionChanged, selectIsOffline } from '../store/connection';
import { backoffMs } from './backoff';
import { onNetworkChange } from './network';
import { realtime } from './realtime';

const PROBE = { url: '/health', anonymous: true, timeout: 6000 };

const isOffline = () => selectIsOffline(store.getState());
const report = change => store.dispatch(connectionChanged(change));

/** Keeps `isOffline` true to life, and calls back when it ends. Returns the function that stops. */
export function watchConnection(onReturn) {
  let awaitedProbe = null;
  let timer;

  function stopProbing() {
    awaitedProbe = null;
    clearTimeout(timer);
  }

  function probe(failures = 0) {
    stopProbing();
    const own = (awaitedProbe = request(PROBE));
    // Any answer, to this request or another, ends the wait.
    own.catch(() => {
      if (awaitedProbe !== own) return;
      report({ isOffline: true });
      timer = setTimeout(() => probe(failures + 1), backoffMs(failures));
    });
  }

  function hearAnswer() {
    stopProbing();
    if (!isOffline()) return;
    report({ isOffline: false });
    onReturn();
  }

  const doubt = () => awaitedProbe || probe();
  const appState = AppState.addEventListener('change', state => state === 'active' && probe());
  const stops = [
    serverEvents.on('answered', hearAnswer),
    serverEvents.on('unanswered', doubt),
    serverEvents.on('late', doubt),
    realtime.on('offline', () => {
      report({ isSocketDown: true });
      doubt();
    }),
    realtime.on('online', () => {
      report({ isSocketDown: false });
      hearAnswer();
    }),
    onNetworkChange(() => probe()),
  ];
  probe();

  return () => {
    stops.forEach(stop => stop());
    appState?.remove();
    stopProbing();
    report({ isOffline: false, isSocketDown: false });
  };
}
