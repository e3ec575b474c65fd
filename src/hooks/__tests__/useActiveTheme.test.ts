import { act } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fixtures/user';
import { renderHookWithProviders } from '../../../dev/testing/renderWithProviders';
import { useThemeStore } from '../../store/useThemeStore';
import { themes } from '../../theme';
import { useActiveTheme } from '../useActiveTheme';

const user = buildUser({ plan: 'pro', proExpiresAt: '2027-01-09T12:00:30Z' });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });
  useThemeStore.setState({ themeName: 'nightVision' });
});

test('a Pro user gets the chosen specialty theme', () => {
  const { result } = renderHookWithProviders(useActiveTheme, { user });

  expect(result.current).toBe(themes.nightVision);
});

test('a specialty theme falls back when Pro expires', async () => {
  const { result } = renderHookWithProviders(useActiveTheme, { user });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(result.current).toBe(themes.light);
});
