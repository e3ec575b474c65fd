import styled from 'styled-components/native';
import type { Tone } from '../../theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import type { IconComponent } from './types';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <Container gap="xs" $tone={tone}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Row)<{ $tone: Tone }>`
  max-width: 100%;
  padding: ${({ theme }) => `${theme.spacing.xs}px ${theme.spacing.sm}px`};
  border-radius: ${({ theme }) => theme.radii.badge}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;
