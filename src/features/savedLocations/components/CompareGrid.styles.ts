import styled from 'styled-components/native';

// The grid is a virtualized list, so its card is drawn in pieces: the top and each row.
const CardSection = styled.View`
  padding: 0 10px;
  border-color: ${({ theme }) => theme.colors.border};
  border-right-width: 1px;
  border-left-width: 1px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const StickyArea = styled.View`
  background-color: ${({ theme }) => theme.colors.background};
`;

export const CardTop = styled(CardSection)`
  padding-top: ${({ theme }) => theme.spacing.md}px;
  padding-bottom: ${({ theme }) => theme.spacing.sm}px;
  border-top-width: 1px;
  border-top-left-radius: ${({ theme }) => theme.radii.card}px;
  border-top-right-radius: ${({ theme }) => theme.radii.card}px;
`;

export const CardRow = styled(CardSection)<{ $isLast: boolean }>`
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding-bottom: ${({ theme }) => theme.spacing.md}px;
  border-bottom-width: ${({ $isLast }) => ($isLast ? 1 : 0)}px;
  border-bottom-left-radius: ${({ theme, $isLast }) => ($isLast ? theme.radii.card : 0)}px;
  border-bottom-right-radius: ${({ theme, $isLast }) => ($isLast ? theme.radii.card : 0)}px;
`;

/** Aligns its content with the edges of the tiles. */
export const Inset = styled.View`
  padding: 0 2px;
`;

export const Unavailable = styled.View`
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.badge}px;
  background-color: ${({ theme }) => theme.colors.neutralTint};
`;

export const Summary = styled.View`
  gap: ${({ theme }) => theme.spacing.md}px;
  margin-bottom: ${({ theme }) => theme.spacing.md}px;
`;
