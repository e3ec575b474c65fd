import History from 'lucide-react-native/icons/history';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../../components/ui';
import type { Tool } from '../types';

const MESSAGE = 'Showing the last data received.';

/** Says why a tool shows cached data. Renders nothing when its data is current. */
export function RefreshFailureBanner({ tool }: { tool: Tool }) {
  if (tool.state.status !== 'loaded' || !tool.state.refreshFailure) {
    return null;
  }
  return tool.state.refreshFailure === 'offline' ? (
    <Banner tone="neutral" icon={WifiOff} title="Offline" message={MESSAGE} />
  ) : (
    <Banner
      tone="warning"
      icon={History}
      title="Couldn’t refresh"
      message={MESSAGE}
      action={{ label: 'Retry', disabled: tool.isRefreshing, onPress: tool.onRefresh }}
    />
  );
}
