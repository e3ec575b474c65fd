import { OfflineState } from '../../../components/ui';

export function SharingOffline() {
  return (
    <OfflineState message="Sharing needs a connection. Your boards’ shoots are still in My Shoots." />
  );
}
