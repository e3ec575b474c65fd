import styled from 'styled-components/native';

export const ColorDot = styled.View<{ $color: string; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ $color }) => $color};
`;

/** A dot in the colour of a category or a calendar, unless the theme overrides it. */
export const UserColorDot = styled(ColorDot)`
  background-color: ${({ theme, $color }) => theme.userColorOverride ?? $color};
`;
