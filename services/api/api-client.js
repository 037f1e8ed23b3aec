import { ApiError } from './api-error';
import { sendHttpRequest } from './http-request';

/** Sends requests with the session's access token, and refreshes that once after a 401. */
export function createApiClient({ apiUrl, session }) {
  const resolveUrl = (path) => (path.startsWith('/') ? `${apiUrl}${path}` : path);

  /** Takes the options of `sendHttpRequest`, and `userId`: the only account that may send it. */
  async function fetchResponse(path, { userId = session.getState().user?.id, ...options } = {}) {
    async function sendAttempt() {
      const { user, accessToken } = session.getState();
      if (userId && userId !== user?.id) throw new ApiError('session_expired', { status: 401 });
      return sendHttpRequest(`${apiUrl}${path}`, { ...options, accessToken });
    }
    const sentAccessToken = session.getState().accessToken;
    try {
      return await sendAttempt().catch(async (error) => {
        if (error.status !== 401 || !sentAccessToken) throw error;
        await session.refreshTokens(sentAccessToken);
        return sendAttempt();
      });
    } catch (error) {
      throw error.status === 401 ? new ApiError('session_expired', error) : error;
    }
  }

  return {
    resolveUrl,
    fetchResponse,
    sendRequest: async (path, options) => (await fetchResponse(path, options)).data,
  };
}
