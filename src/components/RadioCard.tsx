import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Touchable, useIsStacked } from './ui';

/** Border plus padding, which stays constant so that checking a card does not move its content. */
const INSET = 15;

interface RadioCardProps extends PropsWithChildren {
  checked: boolean;
  onPress: () => void;
}

/** One choice of a radio group that is a wrapping row: two cards a line, or one with large text. */
export function RadioCard({ checked, ...touchableProps }: RadioCardProps) {
  const isStacked = useIsStacked();
  return (
    <Container
      role="radio"
      aria-checked={checked}
      $isChecked={checked}
      $isStacked={isStacked}
      {...touchableProps}
    />
  );
}

const Container = styled(Touchable)<{ $isChecked: boolean; $isStacked: boolean }>`
  flex: 1 1 ${({ $isStacked }) => ($isStacked ? 100 : 40)}%;
  padding: ${({ $isChecked }) => INSET - ($isChecked ? 2 : 1)}px;
  border-width: ${({ $isChecked }) => ($isChecked ? 2 : 1)}px;
  border-color: ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'primary' : 'border']};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'primaryTint' : 'surface']};
`;
