import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner, OfflineState } from '../../../components/ui';

/** Replaces a screen that has no cached board to show. */
export function SharingOffline() {
  return <OfflineState message="Connect to create or join a board." />;
}

export function SharingOfflineBanner() {
  return (
    <Banner
      tone="neutral"
      icon={WifiOff}
      title="Offline"
      message="Shared shoots still work. Connect to manage boards and members."
    />
  );
}
