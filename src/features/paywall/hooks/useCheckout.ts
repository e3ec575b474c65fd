import { useRef, useState } from 'react';
import { getErrorMessage, isTransientError } from '../../../api/errors';
import { useServices } from '../../../services';
import type { Billing } from '../../../services/billing';
import { applyReceipt } from '../applyReceipt';

export type CheckoutState =
  | { status: 'idle' | 'purchasing' | 'restoring' | 'activating' }
  | { status: 'pending' | 'cancelled' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed' }
  /** The store issued a receipt that did not reach the server. */
  | { status: 'activationFailed'; receipt: string }
  | { status: 'receiptRejected'; message: string };

async function activateReceipt(receipt: string): Promise<CheckoutState> {
  try {
    await applyReceipt(receipt);
    return { status: 'idle' };
  } catch (error) {
    return isTransientError(error)
      ? { status: 'activationFailed', receipt }
      : { status: 'receiptRejected', message: getErrorMessage(error) };
  }
}

async function purchaseProduct(billing: Billing, productId: string): Promise<CheckoutState> {
  const result = await billing.purchase(productId);
  return result.status === 'purchased' ? activateReceipt(result.receipt) : result;
}

async function restorePurchase(billing: Billing): Promise<CheckoutState> {
  const receipt = await billing.restore();
  return receipt ? activateReceipt(receipt) : { status: 'nothingToRestore' };
}

export function useCheckout() {
  const { billing, haptics } = useServices();
  const [state, setState] = useState<CheckoutState>({ status: 'idle' });
  // A second tap can arrive before the button has rendered as busy.
  const isLocked = useRef(false);

  async function runOperation(
    status: 'purchasing' | 'restoring' | 'activating',
    operation: () => Promise<CheckoutState>,
  ) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setState({ status });
    try {
      setState(await operation());
    } catch {
      haptics.playFeedback('error');
      setState({ status: status === 'purchasing' ? 'purchaseFailed' : 'restoreFailed' });
    } finally {
      isLocked.current = false;
    }
  }

  return {
    state,
    purchase: (productId: string) =>
      runOperation('purchasing', () => purchaseProduct(billing, productId)),
    // Asking the store again could fail, which would offer a second purchase to a user who has paid.
    restore: () =>
      state.status === 'activationFailed'
        ? runOperation('activating', () => activateReceipt(state.receipt))
        : runOperation('restoring', () => restorePurchase(billing)),
  };
}
