import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { FontScaleLimit } from '../../../components/FontScaleLimit';
import { Badge, Card, GradientFill, Text, useFontScale } from '../../../components/ui';
import type { Theme } from '../../../theme';

/** At the default text size. Two cards that would be narrower take a row each. */
const MIN_WIDTH = 84;

export interface ToolCardContent {
  title: string;
  summary: string;
  Artwork: ComponentType;
  getBackground: (theme: Theme) => readonly string[];
}

interface ToolCardProps extends ToolCardContent {
  isLocked: boolean;
  onPress: () => void;
}

export function ToolCard({
  title,
  summary,
  Artwork,
  getBackground,
  isLocked,
  onPress,
}: ToolCardProps) {
  const theme = useTheme();
  const fontScale = useFontScale();
  return (
    <Container
      padded={false}
      style={{ minWidth: MIN_WIDTH * fontScale }}
      aria-label={`${title}. ${summary}${isLocked ? '. Pro' : ''}`}
      onPress={onPress}
    >
      <Picture aria-hidden>
        <GradientFill colors={getBackground(theme)} />
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 160 100"
          preserveAspectRatio="xMidYMid slice"
          style={StyleSheet.absoluteFill}
        >
          <Artwork />
        </Svg>
      </Picture>
      <Caption>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </Caption>
      {isLocked && (
        <BadgePosition>
          <FontScaleLimit>
            <Badge label="Pro" tone="primary" icon={Lock} />
          </FontScaleLimit>
        </BadgePosition>
      )}
    </Container>
  );
}

const Container = styled(Card)`
  flex: 1 1 40%;
`;

const Picture = styled.View`
  width: 100%;
  aspect-ratio: 1.6;
`;

const BadgePosition = styled.View`
  position: absolute;
  top: ${({ theme }) => theme.spacing.sm}px;
  right: ${({ theme }) => theme.spacing.sm}px;
`;

const Caption = styled.View`
  gap: 2px;
  padding: ${({ theme }) => theme.spacing.md}px;
`;
