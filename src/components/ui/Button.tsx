import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme';
import { Icon } from './Icon';
import { getSingleWordProps } from './lineBreaks';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import type { IconComponent } from './types';
import { useIsStacked } from './useIsStacked';

interface Palette {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const PALETTES = {
  primary: { content: 'onSolid', fill: 'primary' },
  secondary: { content: 'text', fill: 'surface', border: 'border' },
  tinted: { content: 'primary', fill: 'primaryTint' },
  danger: { content: 'onSolid', fill: 'danger' },
  dangerTinted: { content: 'danger', fill: 'dangerTint' },
  plain: { content: 'primary' },
  onSky: { content: 'onSkyInverse', fill: 'onSky' },
} satisfies Record<string, Palette>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof PALETTES;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const palette = PALETTES[variant];
  const isSmall = size === 'small';
  // With large text the label needs the icon's width.
  const hasIconRoom = !useIsStacked() && !loading;
  return (
    <Container
      $palette={palette}
      $isSmall={isSmall}
      aria-busy={loading}
      disabled={disabled || loading}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[palette.content]} />}
      {icon && hasIconRoom && <Icon icon={icon} size={isSmall ? 16 : 20} color={palette.content} />}
      <Text
        variant={isSmall ? 'label' : 'heading'}
        color={palette.content}
        align="center"
        {...getSingleWordProps(label)}
      >
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)<{ $palette: Palette; $isSmall: boolean }>`
  min-height: ${({ theme, $isSmall }) => theme.sizes[$isSmall ? 'touchTarget' : 'button']}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => `${theme.spacing.sm}px ${theme.spacing.lg}px`};
  border-radius: ${({ theme }) => theme.radii.control}px;
  border-width: ${({ $palette }) => ($palette.border ? 1 : 0)}px;
  border-color: ${({ theme, $palette }) => theme.colors[$palette.border ?? 'border']};
  background-color: ${({ theme, $palette }) => ($palette.fill ? theme.colors[$palette.fill] : 'transparent')};
`;
