import type { IncomingLinks } from '../../src/services/incomingLinks';

const listeners = new Set<(url: string) => void>();

export function openLink(url: string): void {
  listeners.forEach(listener => listener(url));
}

export const fakeIncomingLinks: IncomingLinks = {
  subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  },
};
