// Navigation parameters must be serializable, so the callback of the interrupted action is held here.
let resolveRequest: ((outcome: 'closed' | 'superseded') => void) | null = null;

/** A second request supersedes the first, so that a double tap cannot resume its action twice. */
export function waitForPaywallClose(): Promise<'closed' | 'superseded'> {
  resolveRequest?.('superseded');
  return new Promise((resolve) => {
    resolveRequest = resolve;
  });
}

export function notifyPaywallClose(): void {
  resolveRequest?.('closed');
  resolveRequest = null;
}
