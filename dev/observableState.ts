/** A stand-in's state, which the dev panel reads through `useSyncExternalStore`. */
export function createObservableState<State>(initialState: State) {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    setState(changes: Partial<State>): void {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
