import styled from 'styled-components/native';
import { SkyHero } from '../../../components/SkyScreen';
import { Row, TextButton } from '../../../components/ui';

export const Hero = styled(SkyHero)<{ $isCompact: boolean }>`
  flex-grow: 1;
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => theme.spacing.xl}px;
  padding-bottom: ${({ $isCompact }) => ($isCompact ? 56 : 124)}px;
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
  column-gap: 6px;
  padding: ${({ theme }) => `${theme.spacing.lg}px ${theme.spacing.xl}px ${theme.spacing.xs}px`};
`;
