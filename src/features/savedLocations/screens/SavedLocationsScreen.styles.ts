import styled from 'styled-components/native';

export const Footer = styled.View`
  padding-top: ${({ theme }) => theme.spacing.md}px;
`;
