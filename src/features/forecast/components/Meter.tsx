import styled from 'styled-components/native';
import type { ColorName } from '../../../theme';

/** A decorative bar filled to `percent`. The text beside it gives the value. */
export function Meter({ percent, color }: { percent: number; color: ColorName }) {
  return (
    <Track aria-hidden>
      <Fill $color={color} style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View`
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.skeleton};
`;

const Fill = styled(Track)<{ $color: ColorName }>`
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
