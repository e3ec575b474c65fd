import styled from 'styled-components/native';
import { Sky } from '../../../components/Sky';
import { Row, TextButton } from '../../../components/ui';

export const Hero = styled(Sky)<{ $topInset: number; $isCompact: boolean }>`
  flex-grow: 1;
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme, $topInset }) => `${$topInset + theme.spacing.xl}px ${theme.spacing.xl}px`};
  padding-bottom: ${({ $isCompact }) => ($isCompact ? 56 : 124)}px;
  border-bottom-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-bottom-right-radius: ${({ theme }) => theme.radii.sheet}px;
`;

export const Form = styled.View`
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => `${theme.spacing.xl}px ${theme.spacing.xl}px 0`};
`;

export const ForgotPasswordButton = styled(TextButton)`
  align-self: flex-end;
  margin: -${({ theme }) => theme.spacing.sm}px 0;
`;

export const CreateAccountPrompt = styled(Row)`
  padding: ${({ theme }) => `${theme.spacing.lg}px ${theme.spacing.xl}px ${theme.spacing.xs}px`};
`;
