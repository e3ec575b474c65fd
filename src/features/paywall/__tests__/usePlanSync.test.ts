import { act, waitFor } from '@testing-library/react-native';
import { fakeBilling } from '../../../../dev/fakes/billing';
import { buildUser } from '../../../../dev/fixtures/user';
import { mockServer } from '../../../../dev/testing/mockServer';
import { renderHookWithProviders } from '../../../../dev/testing/renderWithProviders';
import { useThemeStore } from '../../../store/useThemeStore';
import { usePlanSync } from '../hooks/usePlanSync';

test("a renewal restores the account's specialty theme", async () => {
  mockServer(() => ({ body: buildUser({ plan: 'pro', theme: 'nightVision' }) }));
  const onPlanChanged = jest.spyOn(fakeBilling, 'onPlanChanged');
  renderHookWithProviders(usePlanSync);
  const [emitReceipt] = onPlanChanged.mock.lastCall!;

  act(() => emitReceipt('receipt'));

  await waitFor(() => expect(useThemeStore.getState().themeName).toBe('nightVision'));
});
