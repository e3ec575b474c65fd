import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Row, Screen, ScreenHeader, Text, useIsStacked } from '../../../components/ui';
import { PRO_TOOLS } from '../proTools';
import type { Tool } from '../types';
import { PlaceSwitcher } from './PlaceSwitcher';
import { RefreshFailureBanner } from './RefreshFailureBanner';

interface ToolPageProps extends PropsWithChildren {
  tool: Tool;
  /** The line under the place name. */
  subtitle?: string;
  /** Shown beside the place name. */
  badge?: ReactNode;
}

/** The standard page of a Pro tool: header, place switcher and content with pull to refresh. */
export function ToolPage({ tool, subtitle, badge, children }: ToolPageProps) {
  const { place } = tool.state;
  const isStacked = useIsStacked();
  return (
    <Screen
      header={<ScreenHeader title={PRO_TOOLS[tool.name].title} onBack={tool.onBack} />}
      refreshing={tool.isRefreshing}
      onRefresh={tool.onRefresh}
    >
      {place && (
        <PlaceHeading>
          <Row gap="sm" justify="space-between">
            <PlaceSwitcher label={place.name} onPress={tool.onOpenPicker} />
            {!isStacked && badge}
          </Row>
          {subtitle ? (
            <Subtitle variant="small" color="textMuted">
              {subtitle}
            </Subtitle>
          ) : null}
        </PlaceHeading>
      )}
      {isStacked && badge ? <Row>{badge}</Row> : null}
      <RefreshFailureBanner tool={tool} />
      {children}
    </Screen>
  );
}

// The negative margins take back the space that the switcher's touch target adds around its text.
const PlaceHeading = styled.View`
  margin-top: ${({ theme }) => -theme.spacing.sm}px;
`;

const Subtitle = styled(Text)`
  margin-top: ${({ theme }) => -theme.spacing.sm}px;
`;
