import styled from 'styled-components/native';
import { Sky } from '../../../components/Sky';
import { Column } from '../../../components/ui';
import { HudButton } from '../components/Hud';

export const Viewport = styled(Sky)`
  flex: 1;
`;

export const Chrome = styled(Column)<{ $topInset: number }>`
  padding: ${({ theme }) => theme.spacing.md}px;
  padding-top: ${({ theme, $topInset }) => $topInset + theme.spacing.sm}px;
`;

export const PlaceButton = styled(HudButton)`
  flex-shrink: 1;
  padding: 0 14px;
`;
