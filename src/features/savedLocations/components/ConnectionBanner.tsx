import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import styled from 'styled-components/native';
import { Banner } from '../../../components/ui';

interface ConnectionBannerProps {
  isOnline: boolean;
  errorMessage?: string;
  onRetry: () => void;
}

/** Says why the scores below it may be old or missing. */
export function ConnectionBanner({ isOnline, errorMessage, onRetry }: ConnectionBannerProps) {
  if (!isOnline) {
    return (
      <Container>
        <Banner
          tone="neutral"
          icon={WifiOff}
          title="Offline"
          message="Showing the last forecasts received."
        />
      </Container>
    );
  }
  return errorMessage ? (
    <Container>
      <Banner
        tone="warning"
        icon={CloudAlert}
        message={errorMessage}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </Container>
  ) : null;
}

const Container = styled.View`
  padding-bottom: ${({ theme }) => theme.spacing.md}px;
`;
