// Covers the whole app while it is locked.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
      <HiddenWhileLocked>{hasOpened && children}</HiddenWhileLocked>
      {state !== 'open' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          {state === 'locked' && <UnlockPage onPassed={unlock} />}
        </View>
      )}
    </LockStateContext>
  );
}

const styles = StyleSheet.create({ cover: { backgroundColor: colors.primary } });
