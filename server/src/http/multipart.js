import { ApiError, createFieldError, createValidationError } from './api-error.js';
import { assertStorableText } from './text-guard.js';

const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTES = 64 * 1024;

/** The `config.multipart` of a route that takes one file and no other field. */
export const createSingleFileForm = (maxFileBytes) => ({
  fileField: 'file',
  maxFileCount: 1,
  maxFileBytes,
  isFileRequired: true,
});

async function readParts(request, options) {
  const { fileField, maxFileCount, maxFileBytes, readFile = (part) => part.toBuffer() } = options;
  const fields = {};
  const files = [];
  const limits = { fileSize: maxFileBytes, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES };
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') {
      if (part.valueTruncated) {
        throw createFieldError(part.fieldname, `exceeds the limit of ${MAX_FIELD_BYTES} bytes`);
      }
      if (part.fieldname === fileField) throw createFieldError(fileField, 'expected a file');
      fields[part.fieldname] = part.value;
    } else if (part.fieldname !== fileField) {
      throw createFieldError(part.fieldname, `files belong in the field "${fileField}"`);
    } else if (files.length === maxFileCount) {
      throw createFieldError(fileField, `the limit is ${maxFileCount} files`, 'too_many_files');
    } else {
      files.push({ fileName: part.filename, content: await readFile(part) });
    }
  }
  return { fields, files };
}

/**
 * Reads a multipart body into `{fields, files: [{fileName, content}]}`. `options` is the route's
 * `config.multipart`: `{fileField, maxFileCount, maxFileBytes, isFileRequired?, fieldsSchema?}`.
 * `content` is a Buffer, or the result of `options.readFile(part)`.
 */
export async function readMultipartForm(request, options) {
  const { fileField, maxFileBytes, isFileRequired, fieldsSchema } = options;
  if (!request.isMultipart()) {
    throw new ApiError(415, 'malformed_request', 'Content-Type must be multipart/form-data');
  }
  const { fields, files } = await readParts(request, options).catch((error) => {
    // The client cannot read the answer until the rest of its upload has been consumed.
    request.raw.unpipe().resume();
    if (error instanceof ApiError) throw error;
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
      const detail = `${fileField}: exceeds the limit of ${maxFileBytes / 2 ** 20} MB`;
      throw new ApiError(413, 'file_too_large', detail);
    }
    throw new ApiError(400, 'malformed_request', `Invalid multipart body: ${error.message}`);
  });
  if (isFileRequired && files.length === 0) throw createFieldError(fileField, 'required');
  if (!fieldsSchema) return { fields: {}, files };
  const { data, error } = fieldsSchema.safeParse(fields);
  if (error) {
    throw createValidationError(
      error.issues.map(({ path, message }) => ({ field: path.join('.'), message })),
    );
  }
  assertStorableText(data);
  return { fields: data, files };
}
