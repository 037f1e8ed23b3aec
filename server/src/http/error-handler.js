import { STATUS_CODES } from 'node:http';
import { isTransientError } from '../database/transient-errors.js';
import { GatewayError } from '../gateways/gateway-request.js';
import { ApiError, createValidationError } from './api-error.js';

const RETRY_AFTER_SECONDS = 5;
const MAX_REPORTED_FIELD_ERRORS = 20;

function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error instanceof GatewayError) {
    return new ApiError(503, `${error.gateway}_unavailable`, `The ${error.gateway} service failed`);
  }
  if (error.validation) {
    return createValidationError(
      error.validation.slice(0, MAX_REPORTED_FIELD_ERRORS).map(({ instancePath, message }) => ({
        field: instancePath.slice(1).replaceAll('/', '.') || error.validationContext,
        message,
      })),
    );
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const { bodyLimit } = request.routeOptions;
    return new ApiError(413, 'body_too_large', `body exceeds the limit of ${bodyLimit} bytes`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'malformed_request', error.message);
  }
  if (error.constraint?.endsWith('_user_id_fkey')) {
    return new ApiError(401, 'unauthorized', 'The account has been deleted');
  }
  if (isTransientError(error)) {
    return new ApiError(503, 'unavailable', 'The database is temporarily unavailable');
  }
  return new ApiError(500, 'internal_error', `Unexpected error in request ${request.id}`);
}

/** Answers any error as RFC 9457 problem details. */
export function handleError(error, request, reply) {
  const { status, code, message, extensions } = toApiError(error, request);
  if (status >= 500 && !(error instanceof ApiError)) {
    request.log[status === 500 ? 'error' : 'warn']({ err: error, req: request }, 'Request failed');
  }
  if (status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  const problem = {
    type: 'about:blank',
    title: STATUS_CODES[status],
    ...extensions,
    status,
    code,
    detail: message,
  };
  return reply
    .code(status)
    .type('application/problem+json')
    .header('cache-control', 'no-store')
    .removeHeader('content-disposition')
    .send(JSON.stringify(problem));
}
