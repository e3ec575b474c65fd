import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { Card } from './Card';
import { Row } from './Flex';
import { Text } from './Text';
import { useIsStacked } from './useIsStacked';

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  /** Uses the page colour, for a tile inside a sheet or a card. */
  inset?: boolean;
}

export function StatTile({ label, value, detail, inset }: StatTileProps) {
  const isStacked = useIsStacked();
  // A single word shrinks to fit, since wrapping would split it.
  const fitProps = value.includes(' ')
    ? undefined
    : { numberOfLines: 1, adjustsFontSizeToFit: true };
  return (
    <Tile accessible $isInset={inset}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Value variant={isStacked ? 'heading' : 'title'} weight="bold" {...fitProps}>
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

/** Lays StatTiles out in two columns. */
export function TileGrid({ children }: PropsWithChildren) {
  return (
    <Row wrap gap="sm" align="stretch">
      {children}
    </Row>
  );
}

const Tile = styled(Card)<{ $isInset?: boolean }>`
  flex: 1 1 40%;
  gap: 2px;
  padding: ${({ theme }) => theme.spacing.md}px 14px;
  background-color: ${({ theme, $isInset }) => theme.colors[$isInset ? 'background' : 'surface']};
`;

const Value = styled(Text)`
  font-variant: proportional-nums;
`;
