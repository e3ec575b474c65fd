import styled, { css } from 'styled-components/native';
import { Row, Text, Touchable } from '../../../components/ui';
import type { ColorName } from '../../../theme';

/** Eight columns on one line leave no room for larger text. */
const MAX_FONT_SCALE = 1.15;
const MAX_STACKED_FONT_SCALE = 1.4;
const TIME_WIDTH = 46;
const ICON_WIDTH = 26;
const SCORE_WIDTH = 40;

/** Relative widths of the value columns. */
export const COLUMN_FLEX = { rain: 1.15, cloud: 1.2, wind: 1, temp: 1.1, humidity: 1.1 };

export const HeadingRow = styled(Row)`
  padding: ${({ theme }) => `${theme.spacing.sm}px ${theme.spacing.md}px`};
`;

const rowSurface = css<{ $fill: ColorName; $hasDivider: boolean }>`
  border-top-width: ${({ $hasDivider }) => ($hasDivider ? 1 : 0)}px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

/** Lies behind RowCells. A screen reader reads its label in place of their bare numbers. */
export const RowButton = styled(Touchable)<{ $fill: ColorName; $hasDivider: boolean }>`
  ${rowSurface}
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;

export const RowCells = styled(Row)`
  min-height: 46px;
  padding: 0 ${({ theme }) => theme.spacing.md}px;
  pointer-events: none;
`;

export const WindowButton = styled(Touchable)<{ $fill: ColorName; $hasDivider: boolean }>`
  ${rowSurface}
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  flex-wrap: wrap;
  align-content: center;
  justify-content: space-between;
  column-gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => `${theme.spacing.sm}px ${theme.spacing.md}px`};
`;

const TableText = styled(Text).attrs({ maxFontSizeMultiplier: MAX_FONT_SCALE })``;

export const TimeCell = styled(TableText).attrs({ adjustsFontSizeToFit: true })`
  width: ${TIME_WIDTH}px;
  padding-right: 2px;
  font-variant: proportional-nums;
`;

/** Spans the first two columns. A narrow table has no icon column. */
export const DateCell = styled(TableText)<{ $isNarrow: boolean }>`
  width: ${({ $isNarrow }) => TIME_WIDTH + ($isNarrow ? SCORE_WIDTH : ICON_WIDTH)}px;
`;

export const ScoreHeading = styled(TableText)`
  width: ${SCORE_WIDTH}px;
  text-align: center;
`;

export const ValueCell = styled(Text).attrs<{ $flex: number; $isStacked: boolean }>(
  ({ $isStacked }) => ({
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: $isStacked ? MAX_STACKED_FONT_SCALE : MAX_FONT_SCALE,
  }),
)`
  flex: ${({ $flex }) => $flex};
  text-align: ${({ $isStacked }) => ($isStacked ? 'left' : 'right')};
`;

/** With large text, the values of an hour are on a line below its time and score. */
export const StackedLines = styled.View`
  flex: 1;
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: 10px 0;
`;

export const IconCell = styled.View`
  width: ${ICON_WIDTH}px;
  padding-left: 2px;
`;

export const ScoreCell = styled.View<{ $isStacked: boolean }>`
  width: ${({ $isStacked }) => ($isStacked ? 'auto' : `${SCORE_WIDTH}px`)};
`;

export const WarningMark = styled.View`
  position: absolute;
  top: -7px;
  right: -7px;
  padding: 2px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
