import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Card } from './Card';
import { Row } from './Flex';
import { getSingleWordProps } from './lineBreaks';
import { Text } from './Text';
import { useFontScale } from './useFontScale';
import { useIsStacked } from './useIsStacked';

/** At the default text size. Two tiles that would be narrower take a line each. */
const MIN_WIDTH = 96;

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  /** Uses the page colour, for a tile inside a sheet or a card. */
  inset?: boolean;
  /** Greys `value`, for stale data. */
  muted?: boolean;
}

export function StatTile({ label, value, detail, inset, muted }: StatTileProps) {
  const isStacked = useIsStacked();
  const fontScale = useFontScale();
  return (
    <Tile accessible $isInset={inset} $minWidth={MIN_WIDTH * fontScale}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Value
        variant={isStacked ? 'heading' : 'title'}
        weight="bold"
        color={muted ? 'textMuted' : 'text'}
        {...getSingleWordProps(value)}
      >
        {value}
      </Value>
      {detail ? (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </Tile>
  );
}

/** Lays StatTiles out in two columns, or in one when the system text is very large. */
export function TileGrid({ children }: PropsWithChildren) {
  return (
    <Row wrap gap="sm" align="stretch">
      {children}
    </Row>
  );
}

const Tile = styled(Card)<{ $isInset?: boolean; $minWidth: number }>`
  min-width: ${({ $minWidth }) => $minWidth}px;
  flex: 1 1 40%;
  gap: 2px;
  padding: ${({ theme }) => theme.spacing.md}px 14px;
  background-color: ${({ theme, $isInset }) => theme.colors[$isInset ? 'background' : 'surface']};
`;

const Value = styled(Text)`
  font-variant: proportional-nums;
`;
