import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { SUBJECTS } from 'rules/subjects.js';
import { queryClient, reloadAll } from '../api/queryClient';
import { useQuery } from '../hooks/common/useQuery';
import { LockStateContext } from '../hooks/lock/useLockState';
import { pausedUnlessInFront } from '../navigation/pausedUnlessInFront';

const readFile = jest.fn(async () => `Read ${readFile.mock.calls.length}`);

const FileScreen = pausedUnlessInFront(function File() {
  // The cache drops this one as soon as no screen holds it.
  const { data } = useQuery({ queryKey: [SUBJECTS.patients], queryFn: readFile, gcTime: 0 });
  return <Text>{data}</Text>;
});

const appThatIs = lockState => (
  <QueryClientProvider client={queryClient}>
    <LockStateContext value={lockState}>
      <NavigationContainer>
        <FileScreen />
      </NavigationContainer>
    </LockStateContext>
  </QueryClientProvider>
);

beforeEach(() => {
  AppState.currentState = 'active';
  queryClient.clear();
  readFile.mockClear();
});

test('a locked screen keeps its data, and reloads only once it is unlocked', async () => {
  render(appThatIs('open'));
  await screen.findByText('Read 1');

  screen.rerender(appThatIs('locked'));
  await act(reloadAll);
  await act(() => new Promise(resolve => setTimeout(resolve)));
  screen.rerender(appThatIs('locked'));
  screen.getByText('Read 1');
  expect(readFile).toHaveBeenCalledTimes(1);

  screen.rerender(appThatIs('open'));
  await screen.findByText('Read 2');
});

test('a screen that opens behind the lock reads nothing until it is unlocked', async () => {
  render(appThatIs('locked'));
  await act(reloadAll);
  expect(readFile).not.toHaveBeenCalled();

  screen.rerender(appThatIs('open'));
  await screen.findByText('Read 1');
});
