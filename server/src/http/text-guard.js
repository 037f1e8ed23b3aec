import { createFieldError } from './api-error.js';

/** Refuses strings anywhere in `value` that PostgreSQL cannot store: NUL and unpaired surrogates. */
export function assertStorableText(value, path = []) {
  if (typeof value === 'string') {
    if (value.includes('\0') || !value.isWellFormed()) {
      throw createFieldError(path.join('.'), 'contains a NUL character or an unpaired surrogate');
    }
  } else if (value && typeof value === 'object' && !Buffer.isBuffer(value)) {
    for (const [key, member] of Object.entries(value)) {
      assertStorableText(key, path);
      assertStorableText(member, [...path, key]);
    }
  }
}

/** Runs after validation, which has bounded the depth of each part that has a schema. */
export async function guardRequestText(request) {
  const { schema } = request.routeOptions;
  if (schema?.params) assertStorableText(request.params);
  if (schema?.querystring) assertStorableText(request.query);
  if (schema?.body) assertStorableText(request.body);
}
