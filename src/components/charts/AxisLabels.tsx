import styled from 'styled-components/native';
import { Text } from '../ui';

const MAX_FONT_SCALE = 1.2;

/** The horizontal axis of a bar chart. `labels` has one entry per bar, undefined for no label. */
export function AxisLabels({ labels }: { labels: readonly (string | undefined)[] }) {
  return (
    <Axis aria-hidden>
      {labels.map((label, index) =>
        label ? (
          <Label
            key={index}
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{ left: `${(index / labels.length) * 100}%` }}
          >
            {label}
          </Label>
        ) : null,
      )}
    </Axis>
  );
}

const Axis = styled.View`
  height: ${({ theme }) => theme.typography.caption.lineHeight}px;
`;

const Label = styled(Text)`
  position: absolute;
`;
