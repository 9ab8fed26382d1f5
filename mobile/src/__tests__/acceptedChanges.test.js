// Once the server has accepted a change, an exception in the app must not show it as failed.
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { queryClient } from '../api/queryClient';
import { useOutbox } from '../hooks/chat/useOutbox';
import { useAction } from '../hooks/common/useAction';
import { store } from '../store';

const BUG = new TypeError('The cache has another shape.');
const LIST_KEY = ['tags'];

const wrapper = ({ children }) => (
  <StoreProvider store={store}>
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  </StoreProvider>
);

function failToCache() {
  throw BUG;
}

function expectLoggedAndReloaded() {
  expect(console.error).toHaveBeenCalledWith(BUG);
  expect(queryClient.getQueryState(LIST_KEY).isInvalidated).toBe(true);
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  queryClient.setQueryData(LIST_KEY, []);
});

afterEach(() => {
  jest.restoreAllMocks();
  queryClient.clear();
});

test('an action resolves with the server’s answer', async () => {
  const options = { onSuccess: failToCache, onError: jest.fn() };
  const { result } = renderHook(() => useAction(async () => 'answer', options), { wrapper });

  expect(await act(() => result.current.attempt())).toBe('answer');

  expect(options.onError).not.toHaveBeenCalled();
  expectLoggedAndReloaded();
});

test('a message leaves the outbox, sent once', async () => {
  const sender = { deliver: jest.fn(async entry => entry), cacheMessage: failToCache };
  const { result } = renderHook(() => useOutbox('room', undefined, sender), { wrapper });

  act(() => result.current.send({ text: 'Sit down.' }));
  expect(store.getState().outbox).toHaveLength(1);

  await waitFor(() => expect(store.getState().outbox).toEqual([]), { timeout: 30000 });
  expect(sender.deliver).toHaveBeenCalledTimes(1);
  expectLoggedAndReloaded();
});
