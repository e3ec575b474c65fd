import styled from 'styled-components/native';
import { Row } from '../../../components/ui';

export const ContextBar = styled(Row)`
  padding: ${({ theme }) => `0px ${theme.spacing.lg}px ${theme.spacing.sm}px`};
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;

export const PlaceSlot = styled.View`
  flex: 1;
  flex-direction: row;
`;
