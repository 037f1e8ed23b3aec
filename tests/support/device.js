const resetHandlers = [];

/** Registers what a mock must forget between tests. Its state survives a restart within one test. */
export const addResetHandler = (resetMock) => void resetHandlers.push(resetMock);

export async function resetDevice() {
  for (const resetMock of resetHandlers) await resetMock();
}
