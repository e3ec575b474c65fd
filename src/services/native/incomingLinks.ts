import { Linking } from 'react-native';
import type { IncomingLinks } from '../incomingLinks';

/**
 * Call it while the bundle loads. When a background fetch has launched the app on iOS, the link
 * that opens it arrives as an event before the first screen subscribes, and not as the initial URL.
 */
export function createNativeIncomingLinks(): IncomingLinks {
  const listeners = new Set<(url: string) => void>();
  let pendingUrl: string | undefined;

  Linking.addEventListener('url', ({ url }) => {
    if (listeners.size === 0) {
      pendingUrl = url;
    }
    listeners.forEach(listener => listener(url));
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (pendingUrl) {
        listener(pendingUrl);
        pendingUrl = undefined;
      } else {
        void Linking.getInitialURL().then(url => url && listener(url));
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
