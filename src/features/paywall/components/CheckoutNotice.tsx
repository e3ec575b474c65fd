import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { FailureBanner } from '../../../components/FailureBanner';
import { Banner } from '../../../components/ui';
import type { CheckoutState } from '../hooks/useCheckout';

interface CheckoutNoticeProps {
  checkout: CheckoutState;
  onRestore: () => void;
}

export function CheckoutNotice({ checkout, onRestore }: CheckoutNoticeProps) {
  switch (checkout.status) {
    case 'pending':
      return (
        <Banner
          tone="warning"
          icon={Hourglass}
          title="Waiting for approval"
          message="Pro starts as soon as the store confirms. You can close this screen."
        />
      );
    case 'activationFailed':
      return (
        <Banner
          tone="warning"
          icon={CircleAlert}
          title="Paid, but not active yet"
          message="Couldn’t reach Sunslate. You won’t be charged again."
          action={{ label: 'Try again', onPress: onRestore }}
        />
      );
    case 'activating':
      return <Banner icon={Hourglass} message="Activating Pro…" />;
    case 'cancelled':
      return <Banner icon={Info} message="Purchase cancelled. You were not charged." />;
    case 'nothingToRestore':
      return <Banner icon={Info} message="This store account has no subscription to restore." />;
    case 'purchaseFailed':
      return (
        <FailureBanner message="The purchase didn’t go through. Check your payment method and try again." />
      );
    case 'restoreFailed':
      return <FailureBanner message="The store didn’t answer. Try Restore again." />;
    case 'receiptRejected':
      return <FailureBanner message={checkout.message} />;
    default:
      return null;
  }
}
