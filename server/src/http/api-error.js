/** An expected failure, answered as problem details with `extensions` as extra members. */
export class ApiError extends Error {
  constructor(status, code, detail, extensions = {}) {
    super(detail);
    this.status = status;
    this.code = code;
    this.extensions = extensions;
  }
}

/** A 400 for `errors`, a list of `{field, message}`. */
export const createValidationError = (errors, code = 'validation_failed') =>
  new ApiError(400, code, errors.map(({ field, message }) => `${field}: ${message}`).join('; '), {
    errors,
  });

export const createFieldError = (field, message, code) =>
  createValidationError([{ field, message }], code);

/** Returns `record`, or throws a 404 if there is none. */
export function assertFound(record, resourceName = 'record') {
  if (!record) throw new ApiError(404, 'not_found', `No ${resourceName} has this id`);
  return record;
}
