import styled from 'styled-components/native';
import { BrandMark } from '../../../components/BrandMark';
import { SkyCard } from '../../../components/SkyCard';
import { Column, Row, Text, useIsStacked } from '../../../components/ui';

/** Shows what a score-change notification looks like. */
export function NotificationExample() {
  const isStacked = useIsStacked();
  return (
    <Backdrop sky="golden" ridgeHeight={12} showSun sceneryScale={0.8}>
      <Bubble accessible gap="md">
        {!isStacked && <BrandMark size={38} />}
        <Column flex>
          <Text variant="caption" color="textMuted">
            Example
          </Text>
          <Text variant="label">Beach portraits: score down to 42</Text>
          <Text variant="small">Rain rose from 10% to 85%.</Text>
        </Column>
      </Bubble>
    </Backdrop>
  );
}

const Backdrop = styled(SkyCard)`
  padding: ${({ theme }) => theme.spacing.lg}px;
  padding-bottom: 76px;
`;

const Bubble = styled(Row)`
  padding: ${({ theme }) => theme.spacing.md}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;
