import ChevronDown from 'lucide-react-native/icons/chevron-down';
import styled from 'styled-components/native';
import { Icon, Row, Text, Touchable } from '../../../components/ui';
import type { ColorName, TextVariant } from '../../../theme';

interface PlaceSwitcherProps {
  label: string;
  variant?: TextVariant;
  color?: ColorName;
  onPress: () => void;
}

export function PlaceSwitcher({
  label,
  variant = 'title',
  color = 'text',
  onPress,
}: PlaceSwitcherProps) {
  return (
    <Target aria-label={`${label}, change location`} onPress={onPress}>
      <Row gap="xs">
        <Text variant={variant} color={color} numberOfLines={1}>
          {label}
        </Text>
        <Icon icon={ChevronDown} color={color} />
      </Row>
    </Target>
  );
}

const Target = styled(Touchable)`
  max-width: 100%;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  flex-shrink: 1;
  align-self: flex-start;
  justify-content: center;
`;
