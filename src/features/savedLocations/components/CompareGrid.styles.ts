import styled from 'styled-components/native';

/** On a narrower screen the card extends to the edges, so that its seven cells stay 44 pt wide. */
export const MIN_INSET_GRID_WIDTH = 358;

// The grid is a virtualized list, so its card is drawn in pieces: the top and each row.
const CardSection = styled.View<{ $isInset: boolean }>`
  margin: 0 ${({ theme, $isInset }) => ($isInset ? theme.spacing.lg : 0)}px;
  padding: 0 ${({ $isInset }) => ($isInset ? 8 : 6)}px;
  border-color: ${({ theme }) => theme.colors.border};
  border-right-width: ${({ $isInset }) => ($isInset ? 1 : 0)}px;
  border-left-width: ${({ $isInset }) => ($isInset ? 1 : 0)}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const StickyArea = styled.View`
  background-color: ${({ theme }) => theme.colors.background};
`;

export const CardTop = styled(CardSection)`
  padding-top: ${({ theme }) => theme.spacing.md}px;
  padding-bottom: ${({ theme }) => theme.spacing.sm}px;
  border-top-width: 1px;
  border-top-left-radius: ${({ theme, $isInset }) => ($isInset ? theme.radii.card : 0)}px;
  border-top-right-radius: ${({ theme, $isInset }) => ($isInset ? theme.radii.card : 0)}px;
`;

export const CardRow = styled(CardSection)<{ $isLast: boolean }>`
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding-bottom: ${({ theme }) => theme.spacing.md}px;
  border-bottom-width: ${({ $isLast }) => ($isLast ? 1 : 0)}px;
  border-bottom-left-radius: ${({ theme, $isLast, $isInset }) => ($isLast && $isInset ? theme.radii.card : 0)}px;
  border-bottom-right-radius: ${({ theme, $isLast, $isInset }) => ($isLast && $isInset ? theme.radii.card : 0)}px;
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

/** Cancels the side padding of Screen. */
export const FullWidthArea = styled.View`
  flex: 1;
  margin: 0 -${({ theme }) => theme.spacing.lg}px;
`;

export const PageMargins = styled.View`
  padding: 0 ${({ theme }) => theme.spacing.lg}px;
`;

export const Summary = styled.View`
  gap: ${({ theme }) => theme.spacing.md}px;
  margin-bottom: ${({ theme }) => theme.spacing.md}px;
`;
