import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import Biometrics from 'react-native-biometrics';
import { emitFromServer } from '../../jest/inProcessRealtime';
import { appForThisFile, tap } from '../../jest/wholeApp';
import { store } from '../store';
import { settingsChanged } from '../store/settings';

const app = appForThisFile();
const listeners = new Set();

function moveTo(appState) {
  AppState.currentState = appState;
  act(() => [...listeners].forEach(listener => listener(appState)));
}

test('a message that arrives behind the lock is read only once the app is unlocked', async () => {
  AppState.addEventListener.mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const { owner, patient } = await app.signIn();
  act(() => void store.dispatch(settingsChanged({ isAppLockOn: true })));
  await tap(/Patients/);
  await tap(/Zhang Wei/);
  await tap('Message');
  await screen.findByText('No messages yet');

  let answerPrompt;
  const prompt = new Promise(resolve => (answerPrompt = resolve));
  new Biometrics().simplePrompt.mockReturnValueOnce(prompt);
  const realNow = Date.now;
  moveTo('background');
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 6 * 60000);
  moveTo('active');

  const { threadId } = await patient('POST', '/companion/messages', { text: 'Are you there?' });
  const thread = () => owner('GET', `/consultations/${threadId}`);
  const [message] = (await owner('GET', `/consultations/${threadId}/messages`)).items;
  const consultation = await thread();
  act(() => {
    emitFromServer('message:new', message);
    emitFromServer('consultation:update', consultation);
  });
  // Several times as long as a message must be on screen to count.
  await new Promise(resolve => setTimeout(resolve, 1200));
  expect((await thread()).unreadFor).toHaveLength(1);

  await act(async () => answerPrompt({ success: true }));
  await waitFor(async () => expect((await thread()).unreadFor).toEqual([]));
});
