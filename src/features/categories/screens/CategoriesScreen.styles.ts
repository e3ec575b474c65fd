import styled from 'styled-components/native';
import { Row } from '../../../components/ui';

export const CategoryRow = styled(Row)`
  padding-right: ${({ theme }) => theme.spacing.xs}px;
`;
