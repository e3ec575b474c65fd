import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import styled from 'styled-components/native';
import { FontScaleLimit } from '../../../components/FontScaleLimit';
import { Sky } from '../../../components/Sky';
import { ScreenHeader, Text } from '../../../components/ui';
import type { AuroraChance } from '../../../domain/aurora';
import { AuroraCurtain, PlaceSwitcher, type Tool } from '../../tools';

const CURTAIN_OPACITIES: Record<AuroraChance, number> = {
  good: 0.9,
  fair: 0.55,
  low: 0.25,
  none: 0,
};

interface AuroraHeaderProps extends PropsWithChildren {
  tool: Tool;
  headline: string;
  /** Sets the brightness of the drawn aurora. */
  chance?: AuroraChance;
  /** Draws a twilight sky, for a night that never gets dark. */
  isBright?: boolean;
}

export function AuroraHeader({
  tool,
  headline,
  chance = 'none',
  isBright,
  children,
}: AuroraHeaderProps) {
  const { place } = tool.state;
  return (
    <HeaderSky sky={isBright ? 'blue' : 'night'} ridgeHeight={6} sceneryScale={0.7}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-32 -6 192 136" preserveAspectRatio="none">
          <AuroraCurtain opacity={CURTAIN_OPACITIES[chance]} />
        </Svg>
      </View>
      <ScreenHeader onSky title="Aurora" onBack={tool.onBack} />
      <FontScaleLimit>
        <Summary>
          {place && (
            <PlaceSwitcher
              label={`Tonight in ${place.name}`}
              variant="label"
              color="onSky"
              onPress={tool.onOpenPicker}
            />
          )}
          <Headline
            role="heading"
            variant="display"
            color="onSky"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {headline}
          </Headline>
          {children}
        </Summary>
      </FontScaleLimit>
    </HeaderSky>
  );
}

export const HeaderDetail = styled(Text).attrs({
  variant: 'small',
  color: 'onSky',
})`
  margin-top: 2px;
`;

const HeaderSky = styled(Sky)`
  border-bottom-left-radius: ${({ theme }) => theme.radii.sheet}px;
  border-bottom-right-radius: ${({ theme }) => theme.radii.sheet}px;
`;

const Summary = styled.View`
  padding: 0 20px ${({ theme }) => theme.spacing.xxl + theme.spacing.sm}px;
`;

const Headline = styled(Text)`
  margin-top: -10px;
`;
