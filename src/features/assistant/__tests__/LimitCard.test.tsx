import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { LimitCard } from '../components/LimitCard';

test.each([
  ['2027-10-13T14:00:00Z', 'You get 5 more at 5 PM.'],
  ['2027-10-12T18:00:00Z', 'You get 5 more tomorrow at 5 PM.'],
])('at %s the card says "%s"', (now, expected) => {
  const allowance = { remainingCount: 0, limit: 5, resetsAt: '2027-10-13T17:00:00Z' };

  renderWithProviders(<LimitCard allowance={allowance} now={Date.parse(now)} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
