import { expect, it } from 'vitest';
import { createBatchQueue } from './batch-queue.js';

it('batches the requests of one key that arrive while a batch runs', async () => {
  const batches = [];
  const submitRequest = createBatchQueue(async (key, numbers) => {
    batches.push([key, ...numbers]);
    return numbers.map((number) => number * 10);
  });
  const results = await Promise.all(
    ['a', 'a', 'b', 'a'].map((key, index) => submitRequest(key, index)),
  );
  expect(results).toEqual([0, 10, 20, 30]);
  expect(batches).toEqual([
    ['a', 0],
    ['b', 2],
    ['a', 1, 3],
  ]);
});

it('fails only the request that makes its batch throw', async () => {
  const submitRequest = createBatchQueue(async (key, numbers) => {
    if (numbers.includes(2)) throw new Error('Invalid number 2');
    return numbers;
  });
  const outcomes = await Promise.allSettled(
    [0, 1, 2, 3].map((number) => submitRequest('a', number)),
  );
  expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual([
    0,
    1,
    'Invalid number 2',
    3,
  ]);
});
