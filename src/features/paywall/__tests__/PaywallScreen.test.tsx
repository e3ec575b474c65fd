import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { fakeBilling } from '../../../../dev/fakes/billing';
import { FORECAST_PLACE } from '../../../../dev/fixtures/forecast';
import { buildUser } from '../../../../dev/fixtures/user';
import { mockServer, type MockResponse } from '../../../../dev/testing/mockServer';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderStack, TestStack } from '../../../../dev/testing/renderStack';
import { createLocation, type User } from '../../../api/generated';
import { Button } from '../../../components/ui';
import { usePaywall } from '../../../hooks/usePaywall';
import type { Billing } from '../../../services/billing';
import { PaywallScreen } from '..';

const PRO_USER = buildUser({ plan: 'pro' });
const REFUSAL = { code: 'plan_limit', message: 'You have used all your locations.' };

function SaveLocationScreen() {
  const { runWithPaywall } = usePaywall();
  const [label, setLabel] = useState('Save');

  async function saveLocation() {
    const location = await runWithPaywall(() => createLocation(FORECAST_PLACE));
    setLabel(location ? 'Saved' : 'Not saved');
  }
  return <Button label={label} onPress={saveLocation} />;
}

interface Scenario {
  billing?: Partial<Billing>;
  receiptResponse?: MockResponse;
  storedUser?: User;
  serverUser?: User;
}

/** Saves a location, which the server refuses until it has received a receipt. */
async function triggerPaywall({
  billing,
  receiptResponse = { body: PRO_USER },
  storedUser,
  serverUser = buildUser(),
}: Scenario = {}) {
  let hasReceipt = false;
  mockServer(({ route }) => {
    switch (route) {
      case 'POST /billing/receipts':
        hasReceipt = true;
        return receiptResponse;
      case 'POST /locations':
        return hasReceipt ? { body: FORECAST_PLACE } : { status: 403, body: REFUSAL };
      case 'GET /me':
        return { body: serverUser };
      default:
        return 'networkError';
    }
  });
  renderStack(
    <>
      <TestStack.Screen name="LocationSearch" component={SaveLocationScreen} />
      <TestStack.Screen name="Paywall" component={PaywallScreen} />
    </>,
    { user: storedUser, services: { billing: { ...fakeBilling, ...billing } } },
  );
  await pressButton('Save');
}

test('says what was refused', async () => {
  await triggerPaywall();

  expect(await screen.findByText(REFUSAL.message)).toBeOnTheScreen();
});

test('a purchase returns to the refused action and finishes it', async () => {
  await triggerPaywall();

  await pressButton('Purchase');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('closing abandons the refused action', async () => {
  await triggerPaywall();

  await pressButton('Close');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
});

test('purchases the selected product', async () => {
  const purchase = jest.fn().mockResolvedValue({ status: 'cancelled' });
  await triggerPaywall({ billing: { purchase } });

  await userEvent.press(await screen.findByText('Monthly'));
  await pressButton('Purchase');

  expect(purchase).toHaveBeenCalledWith('sunslate.pro.monthly');
});

test('a receipt that does not reach the server offers no second purchase', async () => {
  await triggerPaywall({ receiptResponse: 'networkError' });

  await pressButton('Purchase');

  expect(await screen.findByText('Paid, but not active yet')).toBeOnTheScreen();
  expect(screen.queryByText('Purchase')).not.toBeOnTheScreen();
});

test('Try again resends the receipt without an answer from the store', async () => {
  const restore = () => Promise.reject(new Error('The store is unreachable.'));
  await triggerPaywall({ billing: { restore }, receiptResponse: 'networkError' });
  await pressButton('Purchase');
  await screen.findByText('Paid, but not active yet');
  const requests = mockServer(() => 'networkError');

  await pressButton('Try again');

  expect(await screen.findByText('Paid, but not active yet')).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).toContain('POST /billing/receipts');
});

test('a rejected receipt shows the reason', async () => {
  const body = { code: 'receipt_in_use', message: 'Another account uses this purchase.' };
  await triggerPaywall({
    billing: { restore: async () => 'receipt' },
    receiptResponse: { status: 409, body },
  });

  await pressButton('Restore');

  expect(await screen.findByRole('alert')).toHaveTextContent(body.message);
});

test('a store without products is reported as unavailable', async () => {
  await triggerPaywall({ billing: { getProducts: async () => [] } });

  expect(await screen.findByText('The store is unavailable')).toBeOnTheScreen();
});

test('the action of a Pro user at the Pro limit is not retried', async () => {
  await triggerPaywall({ storedUser: PRO_USER, serverUser: PRO_USER });

  await pressButton('Done');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
});

test('a user whose stored Pro plan is out of date can purchase', async () => {
  await triggerPaywall({ storedUser: PRO_USER });

  await pressButton('Purchase');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});
