import { redeemReceipt } from '../../api/generated';
import { setSessionUser } from '../../store/useSessionStore';

/** Sends a store receipt to the server and stores the user with the resulting plan. */
export async function applyReceipt(receipt: string): Promise<void> {
  setSessionUser(await redeemReceipt({ receipt }));
}
