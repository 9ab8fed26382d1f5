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

// React Query keeps data through an error, but what has been deleted must not stay in a title.
function unlessGone(query) {
  // Reading one property stops redraws for the unread ones, and `data` may be read only later.
  const { data, error } = query;
  return error?.code === 'not_found' && data !== undefined ? { ...query, data: undefined } : query;
}

export const useQuery = options => unlessGone(usePlainQuery(usePausable(options)));

export const useInfiniteQuery = options => unlessGone(usePlainInfiniteQuery(usePausable(options)));
