import styled from 'styled-components/native';
import { Column, Row, Text } from '../../../components/ui';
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
  padding: 0 ${({ theme }) => theme.spacing.lg}px;
`;

export const ActionRow = styled(TableRow)`
  margin-top: ${({ theme }) => -theme.spacing.lg}px;
`;

export const TimeCell = styled(Column)`
  padding: ${({ theme }) => theme.spacing.sm}px 0;
`;

export const KindCell = styled(Text)<{ $fontScale: number }>`
  min-width: ${({ $fontScale, theme }) => 34 * Math.min($fontScale, theme.maxFontScales.label)}px;
`;

export const HeightCell = styled(Text)`
  min-width: 56px;
`;
