import styled from 'styled-components/native';
import type { Shoot } from '../../../../api/generated';
import { Sky } from '../../../../components/Sky';
import { findLightIntervals } from '../../../../domain/astronomy';
import { toTimeRange } from '../../../../domain/shoots';

const PHASES_BY_PRIORITY = ['golden', 'blue', 'day'] as const;

/** A small picture of the best light that the shoot gets. */
export function SkyThumbnail({ shoot, isWet }: { shoot: Shoot; isWet: boolean }) {
  const phases = findLightIntervals(shoot.location, toTimeRange(shoot)).map(({ phase }) => phase);
  const clearSky = PHASES_BY_PRIORITY.find(phase => phases.includes(phase)) ?? 'night';
  const sky = isWet ? 'overcast' : clearSky;
  return <Picture sky={sky} ridgeHeight={6} sceneryScale={0.35} showSun={sky === 'golden'} />;
}

const Picture = styled(Sky)`
  width: 104px;
  height: 52px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.control}px;
`;
