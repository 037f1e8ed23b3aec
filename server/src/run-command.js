import { StartupError } from './settings.js';

/** Runs an entry point. A failure ends the process, with one line if the operator can fix it. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    const isOperatorError = error instanceof StartupError || error.syscall === 'listen';
    console.error(isOperatorError ? error.message : error);
    process.exit(1);
  }
}

/** Calls `stop` once on SIGINT or SIGTERM, then exits. */
export function stopOnSignal(stop) {
  let stopPromise;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopPromise ??= runCommand(stop).then(() => process.exit());
    });
  }
}
