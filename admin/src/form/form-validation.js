import { toNestErrors } from '@hookform/resolvers';
import { get, set } from 'react-hook-form';
import { getErrorMessage } from '../i18n/error-messages.js';
import { INVALID_VALUE_MESSAGE, describeIssue } from '../i18n/validation-messages.js';

const REFINEMENT_CODE = /^[a-z0-9_]+$/;

/** `safeParse` for form values. An emptied input holds `null`, which may also mean "left out". */
export function parseFormValues(schema, values) {
  const result = schema.safeParse(values, { error: describeIssue });
  const emptyPaths = (result.error?.issues ?? [])
    .map(({ path }) => path.join('.'))
    .filter((path) => get(values, path) === null);
  if (emptyPaths.length === 0) return result;
  const presentValues = structuredClone(values);
  for (const path of emptyPaths) set(presentValues, path, undefined);
  return schema.safeParse(presentValues, { error: describeIssue });
}

/** A react-hook-form resolver that validates `toPayload(values)` and leaves the values as typed. */
export const createResolver = (schema, toPayload) => (values, context, options) => {
  const { error } = parseFormValues(schema, toPayload(values));
  if (!error) return { values, errors: {} };
  const errors = {};
  for (const { path, code, message } of error.issues) {
    errors[path.join('.') || 'form'] ??= {
      type: code,
      message: REFINEMENT_CODE.test(message)
        ? getErrorMessage(message, INVALID_VALUE_MESSAGE)
        : message,
    };
  }
  return { values: {}, errors: toNestErrors(errors, options) };
};

/** The field errors of a failed request, as Hungarian text by field path. */
export function getServerFieldErrors({ code, message, problem }) {
  const fallback = code === 'validation_failed' ? INVALID_VALUE_MESSAGE : message;
  return Object.fromEntries(
    (problem?.errors ?? []).map((error) => [error.field, getErrorMessage(error.message, fallback)]),
  );
}

/** Every message in react-hook-form's nested `errors`. */
export function listErrorMessages(errors) {
  if (typeof errors?.message === 'string') return [errors.message];
  return errors && typeof errors === 'object'
    ? Object.values(errors).flatMap(listErrorMessages)
    : [];
}
