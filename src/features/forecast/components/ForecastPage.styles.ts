import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Sky } from '../../../components/Sky';
import type { SkyName } from '../../../theme';

const OVERSCROLL_HEIGHT = 600;

export const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  // iOS draws the spinner behind the content, where OverscrollFill would hide it.
  refreshControl: { zIndex: 1 },
  statusBarCover: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 2 },
});

export const Page = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** Continues the sky above the header while the list is pulled down. */
export const OverscrollFill = styled.View<{ $sky: SkyName }>`
  position: absolute;
  top: -${OVERSCROLL_HEIGHT}px;
  right: 0;
  left: 0;
  height: ${OVERSCROLL_HEIGHT}px;
  background-color: ${({ theme, $sky }) => theme.skies[$sky][0]};
`;

export const HeaderFrame = styled.View`
  overflow: hidden;
  border-bottom-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-bottom-right-radius: ${({ theme }) => theme.radii.sheet}px;
`;

/** A sky whose ridge the LightSummary below it continues. */
export const HeaderSky = styled(Sky).attrs({ ridgeHeight: 2 })`
  padding-bottom: 28px;
`;

export const Body = styled.View<{ $bottomInset: number }>`
  flex-grow: 1;
  gap: ${({ theme }) => theme.spacing.md}px;
  margin-bottom: ${({ $bottomInset }) => $bottomInset}px;
  padding: ${({ theme }) => `${theme.spacing.md}px ${theme.spacing.lg}px`};
`;
