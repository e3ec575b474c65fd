const pendingResolvers: ((hasUpgraded: boolean) => void)[] = [];

/** Resolves when the Paywall closes, to true if the user became Pro while it was open. */
export function waitForPaywallOutcome(): Promise<boolean> {
  return new Promise(resolve => pendingResolvers.push(resolve));
}

export function reportPaywallOutcome(hasUpgraded: boolean): void {
  pendingResolvers.splice(0).forEach(resolve => resolve(hasUpgraded));
}
