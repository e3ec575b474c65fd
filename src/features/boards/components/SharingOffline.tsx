import { OfflineState } from '../../../components/ui';

export function SharingOffline() {
  return (
    <OfflineState message="Sharing needs a connection. Shared shoots are still in My Shoots." />
  );
}
