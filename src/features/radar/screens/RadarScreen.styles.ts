import styled from 'styled-components/native';

// The negative margin continues the map under the panel's rounded corners.
export const MapArea = styled.View`
  flex: 1;
  margin-bottom: ${({ theme }) => -theme.radii.sheet}px;
`;

export const Panel = styled.View<{ $bottomInset: number }>`
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => theme.spacing.lg}px;
  padding-bottom: ${({ theme, $bottomInset }) => Math.max($bottomInset, theme.spacing.sm)}px;
  border-top-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
