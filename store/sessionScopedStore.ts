import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';

const resetFunctions = new Set<() => void>();

/** Creates a zustand store for drafts or filters, which returns to its initial state when the session ends. */
export function createSessionScopedStore<State>(
  initializer: StateCreator<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create(initializer);
  resetFunctions.add(() => store.setState(store.getInitialState(), true));
  return store;
}

export function resetSessionScopedStores(): void {
  for (const resetStore of resetFunctions) resetStore();
}
