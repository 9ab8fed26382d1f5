// Decides whether our server answers. One failed request proves little, so /health is probed.
import { AppState } from 'react-native';
import { request, serverEvents } from '../../api/client';
import { store } from '../../store';
import { connectionChanged, selectIsOffline } from '../../store/connection';
import { onNetworkChange } from '../device/network';
import { backoffMs } from './backoff';
import { realtime } from './realtime';

const PROBE = { url: '/health', anonymous: true, timeout: 6000 };

const isOffline = () => selectIsOffline(store.getState());
const report = change => store.dispatch(connectionChanged(change));

/** Keeps `isOffline` up to date, and calls `onReturn` once back online. Returns the function that stops. */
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
    own.catch(({ isCertificateRefused = false }) => {
      if (awaitedProbe !== own) return;
      report({ isOffline: true, isCertificateRefused });
      timer = setTimeout(() => probe(failures + 1), backoffMs(failures));
    });
  }

  function handleAnswer() {
    stopProbing();
    if (!isOffline()) return;
    report({ isOffline: false });
    onReturn();
  }

  const probeIfIdle = () => awaitedProbe || probe();
  const appState = AppState.addEventListener('change', state => state === 'active' && probe());
  const stops = [
    serverEvents.on('answered', handleAnswer),
    serverEvents.on('unanswered', probeIfIdle),
    serverEvents.on('late', probeIfIdle),
    realtime.on('offline', () => {
      report({ isSocketDown: true });
      probeIfIdle();
    }),
    realtime.on('online', () => {
      report({ isSocketDown: false });
      handleAnswer();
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
