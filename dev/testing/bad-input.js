import { randomUUID } from 'node:crypto';
import { z } from 'zod';

const encodeCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const WRONG_TYPES = [undefined, null, true, 7, 'szöveg', [], [[]], { toString: 1 }];
const BAD_NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324];
const BAD_STRINGS = [
  '',
  'a\0b',
  '\ud800',
  'ő'.repeat(2500),
  `%_\\'";--`,
  '__proto__',
  'constructor',
];
const BAD_VALUES_BY_FORMAT = {
  uuid: [randomUUID(), randomUUID().toUpperCase()],
  date: ['0000-01-01', '2027-02-30', '2000-01-01', '2199-12-31', '9999-12-31'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '2000-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59.9999999Z',
  ],
};
const BAD_CURSORS = [
  [],
  ['a\0b', randomUUID()],
  ['2027-01-01T00:00:00+23:59', randomUUID()],
  [0, '2027-01-01T00:00:00+23:59', randomUUID()],
  [1e308],
  [2 ** 40],
  'a\0b',
].map(encodeCursor);

const SAMPLES_BY_FORMAT = {
  date: '2030-06-01',
  'date-time': '2030-06-01T10:00:00Z',
  email: 'a@example.com',
};

const toJsonSchema = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

const getFirstAlternative = (node) => (node.anyOf ?? node.oneOf ?? [node])[0];

function createSampleValue(schemaNode) {
  const node = getFirstAlternative(schemaNode);
  if (node.enum) return node.enum[0];
  if (node.type === 'object') {
    const names = node.required ?? [];
    return Object.fromEntries(
      names.map((name) => [name, createSampleValue(node.properties[name])]),
    );
  }
  if (node.type === 'array') {
    return Array.from({ length: node.minItems || 1 }, () => createSampleValue(node.items ?? {}));
  }
  if (node.type === 'integer' || node.type === 'number') return Math.max(node.minimum ?? 1, 1);
  if (node.type === 'boolean') return false;
  if (node.format === 'uuid') return randomUUID();
  return SAMPLES_BY_FORMAT[node.format] ?? 'a'.repeat(node.minLength || 1);
}

function* generateMutations(schemaNode, value, name) {
  const node = getFirstAlternative(schemaNode);
  yield* WRONG_TYPES;
  if (node.type === 'object') {
    yield* generateMemberMutations(node, value ?? createSampleValue(node));
  } else if (node.type === 'array') {
    const [first = createSampleValue(node.items ?? {}), ...rest] = value ?? [];
    for (const item of generateMutations(node.items ?? {}, first)) yield [item, ...rest];
    yield* [2, Math.min(node.maxItems ?? 500, 500) + 1].map((length) => Array(length).fill(first));
  } else if (node.type === 'integer' || node.type === 'number') {
    yield* [...BAD_NUMBERS, node.maximum];
  } else if (node.type !== 'boolean') {
    yield* name === 'cursor' ? BAD_CURSORS : (BAD_VALUES_BY_FORMAT[node.format] ?? BAD_STRINGS);
    if (node.maxLength) yield* [0, 1].map((excess) => 'a'.repeat(node.maxLength + excess));
  }
}

function* generateMemberMutations(node, value) {
  for (const [name, memberNode] of Object.entries(node.properties ?? {})) {
    for (const member of generateMutations(memberNode, value[name], name)) {
      yield { ...value, [name]: member };
    }
  }
}

/** A value with the required members of a zod object `schema`. */
export const createSample = (schema) =>
  schema ? createSampleValue(toJsonSchema(schema)) : undefined;

/** Copies of `sample` in which one member, at any depth, has a wrong type or an extreme value. */
export const generateBadInputs = (schema, sample) =>
  schema ? [...generateMemberMutations(getFirstAlternative(toJsonSchema(schema)), sample)] : [];
