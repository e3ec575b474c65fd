import styled from 'styled-components/native';
import type { ColorName } from '../../theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import type { IconComponent } from './types';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  variant?: 'plain' | 'solid';
}

export function IconButton({
  icon,
  label,
  color = 'text',
  variant = 'plain',
  ...touchableProps
}: IconButtonProps) {
  const isSolid = variant === 'solid';
  return (
    <Container aria-label={label} $isSolid={isSolid} {...touchableProps}>
      <Icon icon={icon} size={22} fixed color={isSolid ? 'onSolid' : color} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $isSolid: boolean }>`
  width: ${({ theme }) => theme.sizes.touchTarget}px;
  height: ${({ theme }) => theme.sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme, $isSolid }) => ($isSolid ? theme.colors.primary : 'transparent')};
`;
