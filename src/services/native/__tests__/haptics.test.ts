import { trigger } from 'react-native-haptic-feedback';
import { nativeHaptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
] as const)('plays %s feedback as %s', (feedback, expectedType) => {
  nativeHaptics.playFeedback(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
