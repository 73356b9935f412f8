let cleanups = [];

/** Registers `cleanup` to run after the current test. The last registered runs first. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

export function removeCleanup(cleanup) {
  cleanups = cleanups.filter((registeredCleanup) => registeredCleanup !== cleanup);
}

export async function runCleanups() {
  while (cleanups.length > 0) {
    await cleanups.pop()();
  }
}
