import styled from 'styled-components/native';

export const Headline = styled.View`
  padding: 0 ${({ theme }) => theme.spacing.lg}px 80px;
`;

export const Body = styled.View`
  gap: ${({ theme }) => theme.spacing.xl}px;
  padding: ${({ theme: { spacing } }) => `${spacing.xl}px ${spacing.lg}px ${spacing.md}px`};
`;
