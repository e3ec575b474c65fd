import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import { SkyCard } from '../../../components/SkyCard';
import { Column, Icon, Row, Text, Touchable } from '../../../components/ui';

interface PlanCardProps {
  /** Undefined on the Free plan. */
  proStatus?: string;
  onPress: () => void;
}

export function PlanCard({ proStatus, onPress }: PlanCardProps) {
  return (
    <Touchable onPress={onPress}>
      <Backdrop sky="golden" showSun ridgeHeight={4} sceneryScale={0.45}>
        <Row gap="md">
          <Column flex>
            <Text variant="heading" color="onSky">
              {proStatus ? 'Pro plan' : 'Free plan'}
            </Text>
            <Text variant="small" color="onSky">
              {proStatus ?? 'Go Pro for Radar, Tide, Aurora and more'}
            </Text>
          </Column>
          <Icon icon={ChevronRight} size={18} fixed color="onSky" />
        </Row>
      </Backdrop>
    </Touchable>
  );
}

const Backdrop = styled(SkyCard)`
  padding: 14px ${({ theme }) => theme.spacing.lg}px 42px;
`;
