// Covers the whole app while it is locked.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { colors } from '../../config/theme';
import { useAppLock } from '../../hooks/lock/useAppLock';
import { LockStateContext } from '../../hooks/lock/useLockState';
import { HiddenWhileLocked } from './HiddenWhileLocked';
import { UnlockPage } from './UnlockPage';

export function LockGate({ children }) {
  const { state, unlock } = useAppLock();
  const [hasOpened, setHasOpened] = useState(false);
  if (state === 'open' && !hasOpened) setHasOpened(true);
  return (
    <LockStateContext value={state}>
      <HiddenWhileLocked>
        {/* Dialogs and toasts may name a patient, so they are drawn in here too. */}
        <Portal.Host>{hasOpened && children}</Portal.Host>
      </HiddenWhileLocked>
      {state !== 'open' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          {state === 'locked' && <UnlockPage onPassed={unlock} />}
        </View>
      )}
    </LockStateContext>
  );
}

const styles = StyleSheet.create({ cover: { backgroundColor: colors.primary } });
