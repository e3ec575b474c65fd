import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../services';
import type { BillingProduct } from '../../../services/billing';

export type Offer =
  | { status: 'loading' | 'offline' | 'unavailable' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; products: BillingProduct[] };

export function useOffer(): Offer {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: ['billing', 'products'],
    queryFn: () => billing.getProducts(),
    meta: { persist: false },
    staleTime: 0,
  });

  if (!isOnline) {
    return { status: 'offline' };
  }
  if (query.isPending) {
    return { status: 'loading' };
  }
  if (query.isError) {
    return { status: 'failed', retry: () => query.refetch() };
  }
  return query.data.length > 0
    ? { status: 'ready', products: query.data }
    : { status: 'unavailable' };
}
