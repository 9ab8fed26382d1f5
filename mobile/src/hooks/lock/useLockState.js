import { createContext, useContext } from 'react';

export const LockStateContext = createContext('open');

/** `open`; `covered` while an app with the lock on is out of the foreground; or `locked`. */
export const useLockState = () => useContext(LockStateContext);
