import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSameValue, mergeChanges } from './merge-changes.js';

test('keeps the changes of both sides, and the edited value where both changed a field', () => {
  const base = { title: 'a', body: 'a', contacts: { phone: '1', web: null }, items: [1, 2] };
  const edited = { title: 'b', body: 'a', contacts: { phone: '2', web: '' }, items: [1] };
  const stored = { title: 'c', body: 'c', contacts: { phone: '1', web: 'w' }, items: [1, 2] };
  expect(mergeChanges(base, edited, stored)).toEqual({
    title: 'b',
    body: 'c',
    contacts: { phone: '2', web: 'w' },
    items: [1],
  });
});

test('gives the other side when one side changed nothing', () => {
  const values = fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.jsonValue({ maxDepth: 2 }));
  fc.assert(
    fc.property(values, values, (base, changed) => {
      expect(isSameValue(mergeChanges(base, base, changed), changed)).toBe(true);
      expect(isSameValue(mergeChanges(base, changed, base), changed)).toBe(true);
    }),
  );
});
