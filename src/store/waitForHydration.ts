interface PersistedStore {
  persist: { hasHydrated(): boolean; rehydrate(): Promise<void> | void };
}

/** Metro loads a module on first use, so code outside a component can find its store still empty. */
export async function waitForHydration({ persist }: PersistedStore): Promise<void> {
  if (!persist.hasHydrated()) {
    await persist.rehydrate();
  }
}
