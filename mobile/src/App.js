import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { queryClient } from './api/queryClient';
import { CrashBoundary } from './components/common/CrashBoundary';
import { FeedbackHost } from './components/common/FeedbackHost';
import { Icon } from './components/common/Icon';
import { LockGate } from './components/lock/LockGate';
import { StartupGate } from './components/offline/StartupGate';
import { colors, paperTheme, sizes } from './config/theme';
import { RootNavigator } from './navigation/RootNavigator';
import { store } from './store';

const PAPER_SETTINGS = { icon: Icon };

export function App() {
  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
              <StatusBar barStyle="light-content" />
              <StartupGate>
                <CrashBoundary>
                  <LockGate>
                    {/* Sheets, dialogs and toasts may name a patient, so the lock covers them. */}
                    <FeedbackHost>
                      <SafeAreaProvider style={styles.column}>
                        <RootNavigator />
                      </SafeAreaProvider>
                    </FeedbackHost>
                  </LockGate>
                </CrashBoundary>
              </StartupGate>
            </PaperProvider>
          </QueryClientProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.divider },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    backgroundColor: colors.page,
  },
});
