/** Observable state with the interface that `useSyncExternalStore` takes. */
export function createStore(initialState) {
  let state = initialState;
  const listeners = new Set();
  return {
    getState: () => state,
    setState(changes) {
      const previousState = state;
      state = { ...state, ...changes };
      for (const listener of listeners) listener(state, previousState);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
