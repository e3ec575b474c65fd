import History from 'lucide-react-native/icons/history';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../../components/ui';
import type { PlaceForecast } from '../types';

interface FreshnessBannerProps {
  state: PlaceForecast;
  isRefreshing: boolean;
  onRetry: () => void;
}

/** Says why a cached forecast is not current. Renders nothing when it is. */
export function FreshnessBanner({ state, isRefreshing, onRetry }: FreshnessBannerProps) {
  const { forecast, isOnline, errorMessage } = state;
  const message = forecast?.isStale
    ? 'The weather may have changed. Sun times are still right.'
    : 'Showing the last forecast received.';

  if (!isOnline) {
    return <Banner tone="neutral" icon={WifiOff} title="Offline" message={message} />;
  }
  if (!errorMessage && !forecast?.isStale) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={History}
      title={errorMessage ? 'Couldn’t refresh' : 'Over 6 hours old'}
      message={message}
      action={{ label: 'Retry', disabled: isRefreshing, onPress: onRetry }}
    />
  );
}
