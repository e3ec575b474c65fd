import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { createNativeServices } from '..';
import { themes } from '../../../theme';

// Each of these requires its native module on import. No service may call one during startup.
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-sensors', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-localize', () => ({
  getTimeZone: () => 'Europe/Lisbon',
  uses24HourClock: () => true,
  usesMetricSystem: () => false,
}));

const API_URL = 'https://api.example.com';

test.each([API_URL, `${API_URL}/`, `${API_URL}/ `])('normalizes the API URL "%s"', apiUrl => {
  expect(createNativeServices(apiUrl).apiUrl).toBe(API_URL);
});

test('probes connectivity at the normalized API URL', () => {
  createNativeServices(`${API_URL}/`);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/healthz` }),
  );
});

test('reads the regional settings from the phone', () => {
  const { regionalSettings } = createNativeServices(API_URL);

  expect(regionalSettings.getTimeZone()).toBe('Europe/Lisbon');
  expect(regionalSettings.uses24HourClock()).toBe(true);
  expect(regionalSettings.usesMetricSystem()).toBe(false);
});

test('passes a gradient’s colours to the native view', () => {
  const { LinearGradient } = createNativeServices(API_URL);
  const colors = [themes.light.colors.primary, themes.light.colors.surface];

  render(<LinearGradient colors={colors} />);

  expect(screen.root).toHaveProp('colors', colors.map(processColor));
});
