import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../services';

/** Reads a service's permission, again whenever the app regains focus. Undefined until read. */
export function useDevicePermission(serviceName: 'deviceCalendar' | 'push') {
  const service = useServices()[serviceName];
  const { data: permission, refetch } = useQuery({
    queryKey: ['permission', serviceName],
    queryFn: () => service.getPermission(),
    meta: { persist: false },
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => service.requestPermission(),
    onSettled: () => refetch(),
  });
  return { permission, requestPermission };
}
