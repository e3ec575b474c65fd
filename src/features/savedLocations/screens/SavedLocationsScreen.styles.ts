import styled from 'styled-components/native';

/** Cancels the bottom padding and inset of Screen, so that the list scrolls to the screen's edge. */
export const ListArea = styled.View<{ $bottomInset: number }>`
  flex: 1;
  margin-bottom: ${({ theme, $bottomInset }) => -($bottomInset + theme.spacing.lg)}px;
`;

export const Footer = styled.View<{ $bottomInset: number }>`
  padding-top: ${({ theme }) => theme.spacing.md}px;
  padding-bottom: ${({ theme, $bottomInset }) => $bottomInset + theme.spacing.lg}px;
`;
