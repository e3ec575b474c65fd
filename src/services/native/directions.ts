import { Linking, Platform } from 'react-native';
import type { Directions } from '../directions';

export const nativeDirections: Directions = {
  async openDirections({ name, lat, lon }) {
    const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them as they are.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${coordinates}`
        : `geo:0,0?q=${coordinates}(${label})`,
    );
  },
};
