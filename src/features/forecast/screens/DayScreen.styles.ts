import styled from 'styled-components/native';
import type { SkyName } from '../../../theme';

export const NavigationBar = styled.View<{ $sky: SkyName }>`
  background-color: ${({ theme, $sky }) => theme.skies[$sky][0]};
`;

export const DateBar = styled.View`
  padding: ${({ theme }) => `0px ${theme.spacing.sm}px ${theme.spacing.sm}px 20px`};
`;
