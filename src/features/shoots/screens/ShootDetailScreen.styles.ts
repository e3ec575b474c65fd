import styled from 'styled-components/native';
import { Button } from '../../../components/ui';

export const FooterButton = styled(Button)`
  flex: 1;
`;

export const TrailingInset = styled.View`
  padding-right: ${({ theme }) => theme.spacing.md}px;
`;
