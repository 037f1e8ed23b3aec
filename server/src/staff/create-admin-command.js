import { parseArgs } from 'node:util';
import { SETUP_LINK_LIFETIME_HOURS, staffAccountInputSchema } from '@kapualj/domain/staff';
import { systemClock } from '../clock.js';
import { connectDatabase } from '../database/database.js';
import { migrateDatabase } from '../database/migrate.js';
import { sql } from '../database/sql.js';
import { createLogger } from '../logger.js';
import { runCommand } from '../run-command.js';
import { StartupError, loadSettings } from '../settings.js';
import { createAccount, resetAccount, updateAccount } from './account-store.js';
import { insertAuditEntry } from './audit-log.js';

const USAGE = 'Usage: npm run staff:create -- --email <address> --name <display name> [--reset]';
const OPTIONS = { email: { type: 'string' }, name: { type: 'string' }, reset: { type: 'boolean' } };

function readArguments() {
  try {
    const { email, name, reset } = parseArgs({ options: OPTIONS }).values;
    const input = { email, displayName: name, roles: ['admin'], isActive: true };
    return { input: staffAccountInputSchema.parse(input), isReset: reset };
  } catch (error) {
    const problems = error.issues?.map(
      ({ path }) => `--${path[0] === 'email' ? 'email' : 'name'} is missing or invalid`,
    );
    throw new StartupError([...(problems ?? [error.message]), USAGE].join('\n'));
  }
}

async function saveAdmin(context, { input, isReset }) {
  const existing = await context.database.queryRow(
    sql`SELECT id FROM staff_accounts WHERE email = ${input.email}`,
  );
  if (!existing) return createAccount(context, input);
  if (!isReset) {
    throw new StartupError(
      `${input.email} already has an account. --reset replaces its credentials and makes it an admin.`,
    );
  }
  await updateAccount(context, existing.id, input);
  return resetAccount(context, existing.id);
}

await runCommand(async () => {
  const commandArguments = readArguments();
  const settings = loadSettings(process.env);
  const logger = createLogger('warn');
  const database = await connectDatabase(settings, logger);
  await migrateDatabase(database, logger);
  const { email, setupUrl } = await database.runInTransaction(async (transaction) => {
    const context = { settings, database: transaction, clock: systemClock };
    const account = await saveAdmin(context, commandArguments);
    await insertAuditEntry(context, account, { route: 'staff:create', statusCode: 201 });
    return account;
  });
  await database.close();
  console.log(
    `Set up ${email} within ${SETUP_LINK_LIFETIME_HOURS} hours with this one-time link:\n${setupUrl}`,
  );
});
