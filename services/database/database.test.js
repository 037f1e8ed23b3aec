import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createDatabase } from './database';
import { MIGRATIONS } from './migrations';

it('applies writes in the order of their calls, also after a failed one', async () => {
  const appliedStatements = [];
  const database = createDatabase(async () => ({
    getFirstAsync: async () => ({ user_version: MIGRATIONS.length }),
    async runAsync(statement) {
      if (statement === 'failing') throw new Error('The disk is full');
      if (statement === 'slow') await setImmediate();
      appliedStatements.push(statement);
    },
  }));
  const statements = ['slow', 'failing', 'fast'];
  await Promise.allSettled(statements.map((statement) => database.runAsync(statement)));
  expect(appliedStatements).toEqual(['slow', 'fast']);
});
