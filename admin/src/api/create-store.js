/** State outside React, in the shape that `useSyncExternalStore` takes. */
export function createStore(initialState) {
  let state = initialState;
  const listeners = new Set();
  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      for (const listener of listeners) listener();
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
