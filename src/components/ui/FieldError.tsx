import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Row } from './Flex';
import { FirstLineIcon } from './Icon';
import { Text } from './Text';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs" align="flex-start">
      <FirstLineIcon variant="caption" icon={CircleAlert} size={16} color="danger" />
      <Text variant="caption" weight="semibold" color="danger">
        {message}
      </Text>
    </Row>
  );
}
