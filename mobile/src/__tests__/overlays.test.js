// Sheets, confirmations and buttons as a phone draws them. Real taps are tried in e2e/overlays.test.js.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard, Modal } from 'react-native';
import { appForThisFile, fill, tap } from '../../jest/wholeApp';
import { Button, IconButton } from '../components/common';
import { confirm, toast } from '../services/feedback';
import { suspendSession } from '../services/session';

const app = appForThisFile();

// As on Android, the latest listener is asked first.
const backListeners = [];
BackHandler.addEventListener = (_event, listener) => {
  backListeners.unshift(listener);
  return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
};
const pressBack = () => act(async () => void backListeners.some(listener => listener()));

const countOf = text => screen.queryAllByText(text).length;

async function openDeletionSheet() {
  await app.signIn();
  for (const name of [/Patients/, /Zhang Wei/, 'Delete patient']) await tap(name);
  await fill(/to confirm/, 'Zha');
}

async function askAboutPatient() {
  const onAnswer = jest.fn();
  await act(async () => {
    confirm({ title: 'Archive Li Na?', confirmLabel: 'Archive' }).then(onAnswer);
  });
  return onAnswer;
}

test('only the top layer can be read, and the back button closes one at a time', async () => {
  await openDeletionSheet();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  expect(countOf('Summary')).toBe(0);

  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  const onAnswer = await askAboutPatient();
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('tap-shield')).toBeOnTheScreen();
  expect([countOf('Archive Li Na?'), countOf(/to confirm/)]).toEqual([1, 0]);

  await pressBack();
  expect(onAnswer.mock.calls).toEqual([[false]]);
  expect(screen.getByDisplayValue('Zha')).toBeVisible();
  await pressBack();
  expect([countOf('Summary'), countOf(/to confirm/)]).toEqual([1, 0]);
  await pressBack();
  await waitFor(() => expect(countOf('Summary')).toBe(0));
});

test('nothing that names a patient stays on top of Sign-in', async () => {
  await openDeletionSheet();
  const onAnswer = await askAboutPatient();
  act(() => toast('Sent to Li Na'));

  await act(suspendSession);
  // From a request that was still on its way.
  act(() => toast('Filed for Li Na'));

  expect(onAnswer.mock.calls).toEqual([[false]]);
  expect(screen.queryAllByText(/Li Na|Zhang Wei/, { includeHiddenElements: true })).toHaveLength(0);
  await screen.findByRole('button', { name: 'Send code' });
});

describe.each([
  ['Button', Button],
  ['IconButton', IconButton],
])('%s', (_name, Control) => {
  const pressAfter = async ms => {
    await act(() => jest.advanceTimersByTimeAsync(ms));
    fireEvent.press(screen.getByRole('button'));
  };
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([0, 120, 450])('runs quick work once for two taps %i ms apart', async gapMs => {
    const work = jest.fn(async () => {});
    render(<Control label="Copy" icon="content-copy" onPress={work} />);
    await pressAfter(0);
    await pressAfter(gapMs);
    expect(work).toHaveBeenCalledTimes(1);
    await pressAfter(500);
    expect(work).toHaveBeenCalledTimes(2);
  });

  test('waits for slow work', async () => {
    const work = jest.fn(() => new Promise(resolve => setTimeout(resolve, 5000)));
    render(<Control label="Copy" icon="content-copy" onPress={work} />);
    await pressAfter(0);
    await pressAfter(4000);
    expect(work).toHaveBeenCalledTimes(1);
    await pressAfter(1000);
    expect(work).toHaveBeenCalledTimes(2);
  });

  test('takes every tap for work that is done at once', async () => {
    const zoom = jest.fn();
    render(<Control label="Zoom" icon="plus" onPress={zoom} />);
    await pressAfter(0);
    await pressAfter(120);
    expect(zoom).toHaveBeenCalledTimes(2);
  });
});
