import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Sky } from './Sky';
import { SkyStatusBar } from './SkyStatusBar';
import { Screen } from './ui';

interface SkyScreenProps extends PropsWithChildren {
  /** A ScreenHeader with `onSky`. */
  header?: ReactNode;
  footer?: ReactNode;
}

/**
 * A screen whose content starts with a SkyHero. The top of the sky is pinned, which keeps the
 * status bar and `header` legible while the content scrolls.
 */
export function SkyScreen({ header, ...screenProps }: SkyScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <SkyStatusBar />
      <Screen
        background="surface"
        padded={false}
        bounces={false}
        header={<TopBar $minHeight={insets.top}>{header}</TopBar>}
        {...screenProps}
      />
    </>
  );
}

function GoldenSky(props: Omit<ComponentProps<typeof Sky>, 'sky'>) {
  return <Sky sky="golden" {...props} />;
}

export const SkyHero = styled(GoldenSky)`
  border-bottom-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-bottom-right-radius: ${({ theme }) => theme.radii.sheet}px;
`;

const TopBar = styled.View<{ $minHeight: number }>`
  min-height: ${({ $minHeight }) => $minHeight}px;
  background-color: ${({ theme }) => theme.skies.golden[0]};
`;
