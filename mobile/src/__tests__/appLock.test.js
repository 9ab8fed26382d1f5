// The lock, on the whole app.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, NativeModules, Platform } from 'react-native';
import Biometrics from 'react-native-biometrics';
import notifee, { EventType } from 'react-native-notify-kit';
import { appForThisFile, fill, tap } from '../../jest/wholeApp';
import { App } from '../App';
import { checkDeviceOwner } from '../services/device/biometrics';
import { confirm, toast } from '../services/feedback';
import { store } from '../store';
import { settingsChanged } from '../store/settings';

const app = appForThisFile();
const sensor = new Biometrics();
const [[onNotificationEvent]] = notifee.onForegroundEvent.mock.calls;

const appStateListeners = new Set();
const realNow = Date.now;
let skippedMs = 0;

beforeAll(() => {
  Date.now = () => realNow() + skippedMs;
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
afterEach(() => store.dispatch(settingsChanged({ isAppLockOn: false })));

function moveTo(appState) {
  AppState.currentState = appState;
  act(() => [...appStateListeners].forEach(listener => listener(appState)));
}

function returnAfter(minutes) {
  moveTo('background');
  skippedMs += minutes * 60000;
  moveTo('active');
}

/** Makes the next prompt wait, and returns the function that answers it. */
function holdPrompt() {
  let answer;
  sensor.simplePrompt.mockClear();
  sensor.simplePrompt.mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  return success => act(async () => answer({ success }));
}

const promptAppears = () => waitFor(() => expect(sensor.simplePrompt).toHaveBeenCalledTimes(1));
const showsPatient = () => screen.queryAllByText(/Zhang Wei/).length > 0;

async function openPatientsWithLockOn() {
  const clinic = await app.signIn();
  await tap(/^Me/);
  await tap('App lock', 'switch');
  await screen.findByRole('switch', { name: 'App lock', checked: true });
  await tap(/Patients/);
  await screen.findByText('Zhang Wei');
  return clinic;
}

test('check 10: after 6 minutes in the background, a biometric prompt comes before any data', async () => {
  await openPatientsWithLockOn();
  const answer = holdPrompt();

  // The app switcher gets a cover, and a short absence no prompt.
  moveTo('inactive');
  expect(showsPatient()).toBe(false);
  returnAfter(4.9);
  expect(showsPatient()).toBe(true);
  expect(sensor.simplePrompt).not.toHaveBeenCalled();

  returnAfter(6);
  expect(showsPatient()).toBe(false);
  await promptAppears();
  await answer(false);
  returnAfter(0);
  expect(showsPatient()).toBe(false);

  await tap('Unlock');
  expect(await screen.findByText('Zhang Wei')).toBeVisible();
  expect(sensor.simplePrompt).toHaveBeenCalledTimes(2);
});

test('the lock hides an open sheet and keeps what was typed in it', async () => {
  await openPatientsWithLockOn();
  await tap(/Zhang Wei/);
  await tap('Delete patient');
  await fill(/to confirm/, 'Zha');
  const answer = holdPrompt();

  moveTo('background');
  expect(showsPatient()).toBe(false);
  // A clock that was set back is no way round.
  returnAfter(-1);
  await promptAppears();
  expect(screen.queryAllByText(/to confirm/)).toHaveLength(0);
  expect(screen.getByDisplayValue('Zha', { includeHiddenElements: true })).not.toBeVisible();

  await answer(true);
  expect(await screen.findByDisplayValue('Zha')).toBeVisible();
});

test('the lock keeps a sheet within a sheet, and what was typed in it', async () => {
  const { owner } = await openPatientsWithLockOn();
  await owner('POST', '/saved-notices', { title: 'Holiday', text: 'We are closed on Friday.' });
  for (const name of ['Broadcast', /New broadcast/, 'Saved notices', /^Edit /]) await tap(name);
  fireEvent.changeText(await screen.findByDisplayValue('Holiday'), 'Spring Festival');
  const answer = holdPrompt();

  returnAfter(6);
  await promptAppears();
  expect(screen.queryAllByDisplayValue('Spring Festival')).toHaveLength(0);

  await answer(true);
  expect(await screen.findByDisplayValue('Spring Festival')).toBeVisible();
});

test('the lock answers a question with no and drops a toast, also those that come behind it', async () => {
  await openPatientsWithLockOn();
  const onAnswer = jest.fn();
  const mentionPatient = () =>
    act(async () => {
      toast('Sent to Li Na');
      confirm({ title: 'Archive Li Na?', confirmLabel: 'Archive' }).then(onAnswer);
    });
  const answer = holdPrompt();

  await mentionPatient();
  returnAfter(1);
  expect(screen.getByText('Archive Li Na?')).toBeVisible();
  returnAfter(6);
  await promptAppears();
  await mentionPatient();
  await answer(true);

  expect(onAnswer.mock.calls).toEqual([[false], [false]]);
  expect(screen.queryAllByText(/Li Na/, { includeHiddenElements: true })).toHaveLength(0);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  const { DeviceCredential } = NativeModules;
  const texts = { promptMessage: 'Unlock', fallbackPromptMessage: 'Use passcode' };
  const NO_FINGERPRINT = { available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' };
  const CANCELLED = { success: false, error: 'User cancellation' };

  async function checkOn(apiLevel) {
    const os = jest.replaceProperty(Platform, 'OS', 'android');
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    const outcome = await checkDeviceOwner(texts);
    os.restore();
    version.mockRestore();
    return outcome;
  }

  test.each([
    [
      'no fingerprint is enrolled',
      () => sensor.isSensorAvailable.mockResolvedValueOnce(NO_FINGERPRINT),
    ],
    ['the prompt’s button is tapped', () => sensor.simplePrompt.mockResolvedValueOnce(CANCELLED)],
    [
      'the sensor locks out',
      () => sensor.simplePrompt.mockRejectedValueOnce(new Error('Too many attempts.')),
    ],
  ])('10 and older ask for the passcode when %s', async (_when, arrange) => {
    arrange();
    expect(await checkOn(29)).toBe('passed');
    expect(DeviceCredential.confirm).toHaveBeenCalledWith('Unlock');

    arrange();
    DeviceCredential.confirm.mockResolvedValueOnce(false);
    expect(await checkOn(29)).toBe('refused');
  });

  test('10 and older need no passcode after a fingerprint, and say when none is set', async () => {
    expect(await checkOn(29)).toBe('passed');
    expect(sensor.simplePrompt.mock.lastCall[0].cancelButtonText).toBe('Use passcode');
    DeviceCredential.isSet.mockResolvedValueOnce(false);
    expect(await checkOn(29)).toBe('unavailable');
    expect(DeviceCredential.confirm).not.toHaveBeenCalled();
  });

  test('11 and newer leave the passcode to the system’s prompt', async () => {
    sensor.simplePrompt.mockResolvedValueOnce(CANCELLED);
    expect(await checkOn(30)).toBe('refused');
    expect(DeviceCredential.confirm).not.toHaveBeenCalled();
  });
});

test('a cold start from a notification opens its screen only after the lock', async () => {
  const { patient, file } = await openPatientsWithLockOn();
  const { id: readingId } = await patient('POST', '/companion/readings', {
    kind: 'spo2',
    spo2: 90,
  });
  await screen.unmountAsync();
  const answer = holdPrompt();

  const notification = { id: 'alert', data: { patientId: file.id, readingId } };
  await onNotificationEvent({ type: EventType.PRESS, detail: { notification } });
  render(<App />);
  await promptAppears();
  expect(screen.queryAllByText(/Zhang|Heart Team/, { includeHiddenElements: true })).toEqual([]);

  await answer(true);
  expect((await screen.findAllByText('90%'))[0]).toBeVisible();
});

test('a message is not marked read behind the lock', async () => {
  const { owner, patient } = await openPatientsWithLockOn();
  const { threadId } = await patient('POST', '/companion/messages', { text: 'I feel dizzy.' });
  const unreadFor = async () => (await owner('GET', `/consultations/${threadId}`)).unreadFor;
  const answer = holdPrompt();

  moveTo('background');
  const notification = { id: 'message', data: { consultationId: threadId } };
  await act(() => onNotificationEvent({ type: EventType.PRESS, detail: { notification } }));
  returnAfter(6);
  await promptAppears();
  expect(await unreadFor()).toHaveLength(1);

  await answer(true);
  await screen.findByLabelText(/Reply to Zhang Wei/);
  await waitFor(async () => expect(await unreadFor()).toEqual([]));
});

test('on a phone with neither biometrics nor a passcode, a new e-mail code unlocks', async () => {
  await openPatientsWithLockOn();
  sensor.isSensorAvailable.mockResolvedValueOnce({ available: false });
  returnAfter(5);
  await screen.findByText(/takes a new e-mail code/);
  await tap('E-mail me a code');
  const code = await app.server.nextCode();

  await fill('Six-digit code', code === '000000' ? '000001' : '000000');
  await tap('Unlock');
  await screen.findByText(/That code is wrong/);
  expect(showsPatient()).toBe(false);

  await fill('Six-digit code', code);
  await tap('Unlock');
  expect(await screen.findByText('Zhang Wei')).toBeVisible();
});

test('refused notifications are noticed again once allowed in the system settings', async () => {
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
  const { owner } = await app.signIn();
  await screen.findByText(/Notifications are off/);
  await tap('Close');
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  await tap(/^Me/);
  await screen.findByText(/Notifications are off/);

  returnAfter(1);

  await waitFor(async () => expect((await owner('GET', '/me')).pushToken).toMatch(/^local-/));
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});
