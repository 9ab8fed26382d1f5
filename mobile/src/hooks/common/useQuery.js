// React Query's hooks, which fetch nothing for a screen that nobody is looking at: the server
// records each read of a patient's file as its opening. Stale data reloads on coming back.
import {
  useInfiniteQuery as usePlainInfiniteQuery,
  useQuery as usePlainQuery,
} from '@tanstack/react-query';
import { createContext, useContext } from 'react';

/** Home sets none, so that the inbox and the badges stay live. */
export const IsPausedContext = createContext(false);

// Disabled rather than unsubscribed, or the cache would drop the data from under an open form.
const usePausable = options =>
  useContext(IsPausedContext) ? { ...options, enabled: false } : options;

export const useQuery = options => usePlainQuery(usePausable(options));

export const useInfiniteQuery = options => usePlainInfiniteQuery(usePausable(options));
