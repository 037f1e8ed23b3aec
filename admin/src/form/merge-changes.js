const isObject = (value) => typeof value === 'object' && value !== null;
const isRecord = (value) => isObject(value) && !Array.isArray(value);
const listKeys = (left, right) => Object.keys({ ...left, ...right });

/** Deep equality of form values, where `undefined`, `null` and `''` all mean an empty field. */
export function isSameValue(left, right) {
  if (!isObject(left) || !isObject(right)) return (left ?? '') === (right ?? '');
  return (
    left.length === right.length &&
    listKeys(left, right).every((key) => isSameValue(left[key], right[key]))
  );
}

/** A three-way merge: `stored`, except where `edited` differs from `base`. Arrays are not split. */
export function mergeChanges(base, edited, stored) {
  if (isSameValue(base, edited)) return stored;
  if (![base, edited, stored].every(isRecord)) return edited;
  return Object.fromEntries(
    listKeys(edited, stored).map((key) => [key, mergeChanges(base[key], edited[key], stored[key])]),
  );
}
