// Renders the whole phone app against the real server.
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';
import { queryClient } from '../src/api/queryClient';
import { App } from '../src/App';
import { endSession } from '../src/services/session';
import { startRealServer } from './realServer';

configure({ asyncUtilTimeout: 30000 });

// React takes a stack trace for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 15;

/** Waits, as a finger must, until the app would no longer take the tap for the second of a pair. */
export async function tap(name, role = 'button') {
  const control = await waitFor(() => {
    if (screen.queryByTestId('tap-shield')) throw new Error('A layer has only just changed.');
    return screen.getByRole(role, { name, busy: false });
  });
  // The handler's own promise is dropped: it may be waiting for the test's next tap.
  fireEvent.press(control);
}

export const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export function appForThisFile() {
  const app = {
    /** Starts the app, points it at the server and signs a new clinic's owner in. */
    async signIn() {
      const email = `${randomUUID()}@clinic.example`;
      const clinic = await app.server.createClinic(email);
      render(<App />);
      await tap(/Server address/);
      await fill('Server address', app.server.url);
      await tap('Continue');
      await fill('E-mail', email);
      await tap('Send code');
      await fill('Six-digit code', await app.server.nextCode());
      await tap('Sign in');
      await screen.findByText('No consultations yet');
      return clinic;
    },
  };
  beforeAll(async () => {
    // Answers from a real server land between a test's steps, outside act().
    const report = console.error;
    jest
      .spyOn(console, 'error')
      .mockImplementation((...words) => /not wrapped in act/.test(words[0]) || report(...words));
    queryClient.setDefaultOptions({
      queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
      mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
    });
    app.server = await startRealServer();
  });
  beforeEach(() => {
    AppState.currentState = 'active';
  });
  afterEach(async () => {
    cleanup();
    await act(endSession);
    jest.clearAllMocks();
  });
  afterAll(() => app.server.stop());
  return app;
}
