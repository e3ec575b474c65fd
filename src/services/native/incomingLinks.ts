import { Linking } from 'react-native';
import type { IncomingLinks } from '../incomingLinks';

export const nativeIncomingLinks: IncomingLinks = {
  subscribe(listener) {
    void Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
};
