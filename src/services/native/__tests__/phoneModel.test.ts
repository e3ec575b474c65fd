import { Platform } from 'react-native';
import { getBrand, getModel } from 'react-native-device-info';
import { getPhoneModel } from '../phoneModel';

jest.mock('react-native-device-info', () => ({ getBrand: jest.fn(), getModel: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'Apple', 'iPhone 15 Pro', 'iPhone 15 Pro'],
  ['ios', 'Apple', 'unknown', undefined],
  ['android', 'samsung', 'SM-S918B', 'Samsung SM-S918B'],
  ['android', 'motorola', 'motorola edge 40', 'motorola edge 40'],
  ['android', 'unknown', 'A142', 'A142'],
] as const)('on %s, brand "%s" and model "%s" give %s', (platform, brand, model, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(getBrand).mockReturnValue(brand);
  jest.mocked(getModel).mockReturnValue(model);

  expect(getPhoneModel()).toBe(expected);
});
