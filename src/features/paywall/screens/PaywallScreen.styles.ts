import styled from 'styled-components/native';
import { Sky } from '../../../components/Sky';

export const Hero = styled(Sky)`
  border-bottom-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-bottom-right-radius: ${({ theme }) => theme.radii.sheet}px;
`;

export const Headline = styled.View`
  padding: 0 ${({ theme }) => theme.spacing.lg}px 72px;
`;

export const Body = styled.View`
  gap: ${({ theme }) => theme.spacing.xl}px;
  padding: ${({ theme: { spacing } }) => `${spacing.xl}px ${spacing.lg}px ${spacing.md}px`};
`;
