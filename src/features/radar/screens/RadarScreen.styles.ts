import styled from 'styled-components/native';
import { Skeleton } from '../../../components/ui';

export const Page = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.map.water};
`;

// The negative margin continues the map under the panel's rounded corners.
export const MapArea = styled.View`
  flex: 1;
  margin-bottom: ${({ theme }) => -theme.radii.sheet}px;
`;

export const Panel = styled.View<{ $bottomInset: number }>`
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => theme.spacing.lg}px;
  padding-bottom: ${({ theme, $bottomInset }) => Math.max($bottomInset, theme.spacing.sm)}px;
  border-top-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

// Skeleton's delay keeps the pill from flashing on a frame that loads quickly.
export const LoadingPill = styled(Skeleton)`
  position: absolute;
  bottom: ${({ theme }) => theme.radii.sheet + theme.spacing.md}px;
  align-self: center;
  padding: ${({ theme }) => `${theme.spacing.sm}px ${theme.spacing.md}px`};
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.colors.overlay};
`;
