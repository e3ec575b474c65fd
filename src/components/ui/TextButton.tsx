import styled from 'styled-components/native';
import type { ColorName } from '../../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorName;
  maxFontScale?: number;
}

/** A link-like button without padding, so that its label aligns with the content around it. */
export function TextButton({
  label,
  color = 'primary',
  maxFontScale,
  ...touchableProps
}: TextButtonProps) {
  return (
    <Container {...touchableProps}>
      <Text variant="label" color={color} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)`
  min-width: ${({ theme }) => theme.sizes.touchTarget}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
`;
