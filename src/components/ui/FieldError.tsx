import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }) {
  const fontScale = useFontScale();
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon icon={CircleAlert} size={16 * fontScale} color="danger" />
      <Text variant="caption" weight="semibold" color="danger">
        {message}
      </Text>
    </Row>
  );
}
