import { Linking, Platform } from 'react-native';
import { nativeDirections } from '../directions';

const destination = { name: 'Pier 7 (north) & café', lat: 37.7936, lon: -122.4836 };

test.each([
  ['ios', 'https://maps.apple.com/?daddr=37.793600,-122.483600'],
  ['android', 'geo:0,0?q=37.793600,-122.483600(Pier%207%20north%20%26%20caf%C3%A9)'],
] as const)('opens the maps app on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativeDirections.openDirections(destination);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
