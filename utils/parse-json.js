/** The value of `text`, or `undefined` if it is not JSON that matches the zod `schema`. */
export function parseJson(text, schema) {
  try {
    const value = JSON.parse(text);
    return schema ? schema.parse(value) : value;
  } catch {
    return undefined;
  }
}
