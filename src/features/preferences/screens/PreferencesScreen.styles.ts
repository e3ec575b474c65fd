import styled from 'styled-components/native';

export const PinnedPreview = styled.View`
  padding: ${({ theme }) => `0 ${theme.spacing.lg}px ${theme.spacing.xs}px`};
`;
