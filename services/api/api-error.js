const CONNECTION_ERROR_CODES = ['network_error', 'timeout'];

/**
 * A failed API call. `code` is the server's, or one of `network_error`, `timeout`,
 * `invalid_response` and `session_expired`. `problem` holds the server's problem details.
 */
export class ApiError extends Error {
  constructor(code, { status, problem, cause } = {}) {
    super(`API request failed with code ${code}`, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.problem = problem;
    this.isConnectionError = CONNECTION_ERROR_CODES.includes(code);
  }
}
