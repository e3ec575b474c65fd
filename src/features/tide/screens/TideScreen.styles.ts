import styled from 'styled-components/native';
import { Column, Row } from '../../../components/ui';
import type { Tone } from '../../../theme';
import type { LightMatch } from '../lightMatch';

export const LIGHT_TONES: Record<LightMatch['phase'], Tone> = {
  golden: 'warning',
  blue: 'primary',
};

export const CardBody = styled(Column)`
  padding: ${({ theme }) => theme.spacing.lg}px;
`;

export const TableRow = styled(Row)`
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding: ${({ theme }) => `${theme.spacing.sm}px ${theme.spacing.lg}px`};
`;
