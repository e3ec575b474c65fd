import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }) {
  const { maxFontScales, typography } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.caption);
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon icon={CircleAlert} size={typography.caption.lineHeight * fontScale} color="danger" />
      <Text variant="caption" weight="semibold" color="danger">
        {message}
      </Text>
    </Row>
  );
}
