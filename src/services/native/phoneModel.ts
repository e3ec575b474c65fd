import { Platform } from 'react-native';
import { getBrand, getModel } from 'react-native-device-info';

/** The library's and Android's value for a property that they cannot read. */
const UNKNOWN = 'unknown';

/** Returns "iPhone 15 Pro" or "Google Pixel 8". A camera reports only names such as "Back Camera". */
export function getPhoneModel(): string | undefined {
  const model = getModel();
  const brand = getBrand();
  if (model === UNKNOWN) {
    return undefined;
  }
  const namesBrand = model.toLowerCase().startsWith(brand.toLowerCase());
  if (Platform.OS === 'ios' || brand === UNKNOWN || namesBrand) {
    return model;
  }
  // An Android model is often a bare code such as "SM-S918B", and its brand in lower case.
  return `${brand.charAt(0).toUpperCase()}${brand.slice(1)} ${model}`;
}
