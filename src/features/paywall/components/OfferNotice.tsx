import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../../components/ui';
import type { Offer } from '../hooks/useOffer';

/** Says why there are no prices. Renders nothing while they load or once they have. */
export function OfferNotice({ offer }: { offer: Offer }) {
  switch (offer.status) {
    case 'offline':
      return (
        <Banner
          tone="neutral"
          icon={WifiOff}
          title="Offline"
          message="Connect to see prices and subscribe."
        />
      );
    case 'unavailable':
      return (
        <Banner
          tone="warning"
          icon={Store}
          title="The store is unavailable"
          message="Pro can’t be purchased on this device right now."
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title="Couldn’t load prices"
          message="The store didn’t answer."
          action={{ label: 'Retry', onPress: offer.retry }}
        />
      );
    default:
      return null;
  }
}
