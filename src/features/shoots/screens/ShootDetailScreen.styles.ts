import styled from 'styled-components/native';

export const TrailingInset = styled.View`
  padding-right: ${({ theme }) => theme.spacing.md}px;
`;
