import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import styled from 'styled-components/native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { formatDate } from '../../../domain/time';
import type { Formatters } from '../../../hooks/useFormatters';
import type { ColorName } from '../../../theme';
import type { DayCell } from '../dayCells';
import { describePeak } from '../describePeak';
import { getPeakTone } from '../getPeakTone';

/** Beyond this, "100" would have to shrink to far below the size of the scores beside it. */
const MAX_FONT_SCALE = 1.6;

interface CompareCellProps {
  cell: DayCell;
  locationName: string;
  isStale: boolean;
  /** Whether this is the best day of its location. */
  isBestDay: boolean;
  formatters: Formatters;
  onPress: () => void;
}

export function CompareCell({
  cell: { date, peak },
  locationName,
  isStale,
  isBestDay,
  formatters,
  onPress,
}: CompareCellProps) {
  const tone = peak && !isStale ? getPeakTone(peak) : 'neutral';
  const isSolid = isBestDay && !isStale && peak?.recommendedRange !== undefined;
  const summary = peak ? `score ${peak.score}, ${describePeak(peak, formatters)}` : 'no score';
  return (
    <Target
      aria-label={`${locationName}, ${formatDate(date, 'long')}: ${summary}`}
      onPress={onPress}
    >
      <Tile $fill={isSolid ? tone : `${tone}Tint`}>
        <Text
          variant="label"
          weight={peak?.recommendedRange ? 'bold' : 'regular'}
          align="center"
          color={isSolid ? 'onSolid' : tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {peak?.score ?? '–'}
        </Text>
        {peak?.warning && (
          <Corner>
            <Icon fixed icon={TriangleAlert} size={11} color={isStale ? 'neutral' : 'warning'} />
          </Corner>
        )}
      </Tile>
    </Target>
  );
}

// The gap between tiles belongs to the touch targets, which makes them as wide as they can be.
const Target = styled(Touchable)`
  flex: 1;
  padding: 0 2px;
`;

const Tile = styled.View<{ $fill: ColorName }>`
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  flex-grow: 1;
  justify-content: center;
  padding: ${({ theme }) => theme.spacing.md}px 2px;
  border-radius: ${({ theme }) => theme.radii.badge}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;

const Corner = styled.View`
  position: absolute;
  top: 3px;
  right: 4px;
`;
