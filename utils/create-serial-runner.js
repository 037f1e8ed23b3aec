/** Returns `runSerially(task)`, which starts each async task once the earlier ones have settled. */
export function createSerialRunner() {
  let lastTask = Promise.resolve();
  return function runSerially(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
