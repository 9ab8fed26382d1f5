// Alerts on an Android phone, over a real socket, with and without the app's screens.
import { android } from '../../jest/androidPhone';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { NativeModules } from 'react-native';
import '../../index';
import { appForThisFile, tap } from '../../jest/wholeApp';
import { App } from '../App';
import { beginSession, endSession } from '../services/session';
import { getTokens, saveTokens } from '../services/session/tokens';
import { restoreApp } from '../services/startup';
import { store } from '../store';
import { selectMembership, settingsChanged } from '../store/settings';

jest.unmock('../services/connection/realtime');
jest.mock('react-native-get-random-values', () => ({}));

const app = appForThisFile();
const URGENT_READING = { kind: 'bp', systolic: 220, diastolic: 130 };
const OFFER = /^Keep the app running/;
const CONNECTED = 'Connected. Alerts will arrive.';

/** A way to the server that carries WebSockets too, and can be cut. */
async function startWifi(serverUrl) {
  const connections = [];
  let isUp = true;
  const relay = net.createServer(phone => {
    if (!isUp) return phone.destroy();
    connections.push(phone);
    pipeline(phone, net.connect(new URL(serverUrl).port, '127.0.0.1'), phone, () => {});
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    setUp(value) {
      isUp = value;
      connections.splice(0).forEach(phone => phone.destroy());
    },
    stop: () => relay.close(),
  };
}

let wifi;
beforeEach(async () => {
  wifi = await startWifi(app.server.url);
  Object.assign(android, { alerts: [], isBatteryOptimised: false });
  await restoreApp();
  store.dispatch(settingsChanged({ serverAddress: wifi.url }));
});
afterEach(() => wifi.stop());

const newEmail = () => `${randomUUID()}@clinic.example`;
const serviceSays = body => waitFor(() => expect(android.service?.body).toBe(body));
const alertsAre = count => waitFor(() => expect(android.alerts).toHaveLength(count));
const serviceStops = () =>
  waitFor(() => expect(android).toMatchObject({ service: null, runningTasks: 0, isAwake: false }));

async function signIn(email) {
  const session = await app.server.signIn(email);
  await beginSession(session);
  const me = app.server.clientOf(session);
  render(<App />);
  await waitFor(async () => expect((await me('GET', '/me')).pushToken).toMatch(/^local-/));
  return session.user;
}

/** The owner is on duty until the roster says otherwise. */
async function signInOnDuty() {
  const email = newEmail();
  const clinic = await app.server.createClinic(email);
  await signIn(email);
  await screen.findByText(OFFER);
  return { ...clinic, email };
}

async function signInOffDuty() {
  const clinic = await app.server.createClinic(newEmail());
  const email = newEmail();
  const nurse = app.server.clientOf(await app.server.signIn(email));
  await nurse('PATCH', '/me', { displayName: 'Nurse Wu', title: 'Nurse' });
  const { inviteCode } = await clinic.owner('GET', '/studio');
  await nurse('POST', '/studios/join', { inviteCode });
  return { ...clinic, user: await signIn(email) };
}

async function stayReachable() {
  const clinic = await signInOnDuty();
  await tap('Stay reachable');
  await serviceSays(CONNECTED);
  return clinic;
}

async function destroyActivity() {
  await act(async () => android.moveTo('background'));
  await screen.unmountAsync();
}

test('alerts sound, an urgent one rings, and neither names anyone', async () => {
  const { patient } = await signInOnDuty();
  await tap('Not now');
  const { threadId } = await patient('POST', '/companion/messages', { text: 'A question.' });
  await alertsAre(1);
  await patient('POST', '/companion/readings', URGENT_READING);
  await alertsAre(2);

  const [routine, urgent] = android.alerts;
  expect(routine).toMatchObject({ title: 'New consultation', data: { consultationId: threadId } });
  expect(urgent.title).toBe('New consultation');
  expect(Object.keys(urgent.data).sort()).toEqual(['patientId', 'readingId']);
  expect(JSON.stringify(android.alerts)).not.toMatch(/Zhang|question/);
  const sounds = [{ sound: 'default' }, { sound: 'content://settings/system/ringtone' }];
  expect(android.alerts.map(one => android.channels.get(one.android.channelId))).toMatchObject(
    sounds,
  );
  // Android 7 has no channels.
  expect(android.alerts.map(one => one.android)).toMatchObject(sounds);
  expect([...android.channels.keys()]).toEqual(['routine', 'urgent', 'reachable']);
});

test('with the screens destroyed an alert still arrives, and its tap opens the thread', async () => {
  const { patient } = await stayReachable();
  await waitFor(() => expect(android).toMatchObject({ runningTasks: 1, isAwake: true }));
  expect(JSON.stringify(android.service)).not.toMatch(/Zhang|Lin|Heart/);
  expect(android.channels.get(android.service.android.channelId).sound).toBeUndefined();
  await destroyActivity();

  await patient('POST', '/companion/messages', { text: 'A question.' });
  await alertsAre(1);
  await android.tapNotification(android.alerts[0]);
  await android.tapNotification(android.service);
  android.moveTo('active');
  render(<App />);
  await screen.findByLabelText('Reply to Zhang Wei');

  // The screens and the service share one socket, so nothing comes twice.
  await patient('POST', '/companion/readings', URGENT_READING);
  await patient('POST', '/companion/messages', { text: 'Another question.' });
  await screen.findByText('Another question.');
  await waitFor(() => expect(android.alerts.at(-1).data).toHaveProperty('consultationId'));
  expect(android.alerts.map(one => one.android.channelId)).toEqual([
    'routine',
    'urgent',
    'routine',
  ]);
});

test('screens that return to a live socket load what they missed', async () => {
  const { patient } = await stayReachable();
  await destroyActivity();
  await patient('POST', '/companion/messages', { text: 'A question.' });
  await alertsAre(1);

  android.moveTo('active');
  render(<App />);
  expect(await screen.findByText('A question.')).toBeOnTheScreen();
});

test('without screens it says when the connection is lost, and returns with new tokens', async () => {
  const { patient } = await stayReachable();
  await destroyActivity();
  await saveTokens({ ...getTokens(), accessToken: 'expired' });

  wifi.setUp(false);
  await serviceSays('Connecting. Alerts cannot arrive yet.');
  wifi.setUp(true);
  await serviceSays(CONNECTED);

  expect(getTokens().accessToken).not.toBe('expired');
  await patient('POST', '/companion/readings', URGENT_READING);
  await alertsAre(1);
});

test('it follows the language', async () => {
  await stayReachable();
  await act(() => i18next.changeLanguage('zh'));
  await serviceSays('已连接，可以收到提醒。');
  expect(android.channels.get('urgent').name).toBe('紧急事项');
  await act(() => i18next.changeLanguage('en'));
});

test('switching it off stops the service, and alerts go on while the app is open', async () => {
  const { patient } = await stayReachable();
  await tap(/^Me/);
  await tap('Stay reachable', 'switch');
  await serviceStops();
  await screen.findByText(/You are on duty\. Without this/);
  expect(screen.queryByText(OFFER)).toBeNull();

  await patient('POST', '/companion/messages', { text: 'A question.' });
  await alertsAre(1);
});

test('signing out stops it, and it returns only for the same member', async () => {
  const { email } = await stayReachable();
  await destroyActivity();
  await endSession();
  await serviceStops();

  android.moveTo('active');
  await signInOffDuty();
  expect(android.service).toBeNull();
  await screen.unmountAsync();
  await endSession();

  await beginSession(await app.server.signIn(email));
  await serviceSays(CONNECTED);
});

test('someone off duty is not asked, and removal from the studio stops their service', async () => {
  const { owner, user } = await signInOffDuty();
  await tap(/^Me/);
  await screen.findByText(/Dr Lin/);
  expect(screen.queryByText(/You are on duty/)).toBeNull();
  await tap('Stay reachable', 'switch');
  await serviceSays(CONNECTED);
  await destroyActivity();

  await owner('DELETE', `/studio/members/${user.id}`);
  await serviceStops();
});

test('the offer comes when a shift starts, and is not repeated that day', async () => {
  const { owner, user } = await signInOffDuty();
  const shift = { days: [1, 2, 3, 4, 5, 6, 7], from: '00:00', to: '00:00', userId: user.id };
  await owner('POST', '/duty/periods', shift);
  await screen.findByText(OFFER);
  await tap('Not now');
  await screen.unmountAsync();

  render(<App />);
  await tap(/^Me/);
  await screen.findByText(/You are on duty\. Without this/);
  expect(screen.queryByText(OFFER)).toBeNull();
  expect(android.service).toBeNull();
});

test('it points to the battery exemption until that is granted', async () => {
  android.isBatteryOptimised = true;
  await stayReachable();
  await tap('Battery settings');
  await waitFor(() =>
    expect(NativeModules.NotifeeApiModule.openBatteryOptimizationSettings).toHaveBeenCalled(),
  );
  await tap(/^Me/);
  await screen.findByText(/^Battery saving may stop alerts/);

  await act(async () => android.moveTo('background'));
  android.isBatteryOptimised = false;
  await act(async () => android.moveTo('active'));
  await waitFor(() => expect(screen.queryByText(/^Battery saving/)).toBeNull());
});

test('a start that Android refuses is shown, and made again on the next return', async () => {
  await signInOffDuty();
  await tap(/^Me/);
  await act(async () => {
    android.moveTo('background');
    store.dispatch(settingsChanged({ staysReachableFor: selectMembership(store.getState()) }));
  });
  await screen.findByText(/The phone would not start this/);

  await act(async () => android.moveTo('active'));
  await serviceSays(CONNECTED);
  await waitFor(() => expect(screen.queryByText(/would not start/)).toBeNull());
});
