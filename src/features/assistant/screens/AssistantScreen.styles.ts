import styled from 'styled-components/native';
import { Row } from '../../../components/ui';

export const ContextBar = styled(Row)`
  padding: ${({ theme }) => `0px ${theme.spacing.lg}px ${theme.spacing.xs}px`};
`;

export const PlaceSlot = styled.View`
  max-width: 55%;
`;
