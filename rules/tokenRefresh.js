// The client side of token refresh, shared by the app and the command-line patient.

export const sessionIdOf = refreshToken => refreshToken.split('.')[0];

/**
 * Signs an axios client's requests and, on a 401, refreshes once and repeats the request.
 * Requests that expire together share one refresh. Only a refused refresh calls `onRefused`:
 * a network failure never signs anyone out. Mark a request `anonymous` to leave it alone.
 */
export function keepSignedIn(client, { getTokens, saveTokens, onRefused }) {
  let refreshing = null;

  async function renew({ refreshToken }) {
    const isStillCurrent = () => getTokens()?.refreshToken === refreshToken;
    try {
      const { data } = await client.post('/auth/refresh', { refreshToken }, { anonymous: true });
      if (isStillCurrent()) await saveTokens(data);
    } catch (error) {
      if (error.response?.data?.code === 'not_signed_in' && isStillCurrent()) await onRefused?.();
      throw error;
    } finally {
      refreshing = null;
    }
  }

  const refresh = () => (refreshing ??= renew(getTokens()));

  client.interceptors.request.use(request => {
    const tokens = getTokens();
    if (tokens && !request.anonymous) {
      request.sentToken = tokens.accessToken;
      request.sentSession = sessionIdOf(tokens.refreshToken);
      request.headers.Authorization = `Bearer ${tokens.accessToken}`;
    }
    return request;
  });

  // Someone else may have signed in meanwhile, and must not repeat a request that is not theirs.
  const isOfThisSession = ({ sentSession }) =>
    Boolean(getTokens()) && sentSession === sessionIdOf(getTokens().refreshToken);

  client.interceptors.response.use(undefined, async error => {
    const { config: request, response } = error;
    if (response?.status !== 401 || request.repeated || !isOfThisSession(request)) {
      throw error;
    }
    if (request.sentToken === getTokens().accessToken) await refresh();
    if (!isOfThisSession(request)) throw error;
    return client({ ...request, repeated: true });
  });

  return refresh;
}
