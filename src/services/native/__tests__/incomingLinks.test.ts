import { Linking } from 'react-native';
import { nativeIncomingLinks } from '../incomingLinks';

test('the link that launched the app is reported', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('sunslate://join/K7M2Q9XD');

  const url = await new Promise(resolve => nativeIncomingLinks.subscribe(resolve));

  expect(url).toBe('sunslate://join/K7M2Q9XD');
});
