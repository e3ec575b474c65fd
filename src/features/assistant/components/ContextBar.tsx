import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import styled from 'styled-components/native';
import { FontScaleLimit } from '../../../components/FontScaleLimit';
import { Chip, Row, Text, useIsStacked } from '../../../components/ui';
import type { Allowance } from '../hooks/useAllowance';

interface ContextBarProps {
  placeName: string;
  allowance?: Allowance;
  onChoosePlace: () => void;
}

/** The place that questions are about, and how many questions are left today. */
export function ContextBar({ placeName, allowance, onChoosePlace }: ContextBarProps) {
  const isStacked = useIsStacked();
  return (
    <FontScaleLimit>
      <Container gap="md">
        <Row flex>
          <Chip
            label={placeName}
            aria-label={`${placeName}, change location`}
            icon={MapPin}
            trailingIcon={ChevronDown}
            onPress={onChoosePlace}
          />
        </Row>
        {allowance && (
          <Text
            variant="small"
            weight="medium"
            color={allowance.remainingCount <= 1 ? 'warning' : 'textMuted'}
          >
            {allowance.remainingCount} {isStacked ? 'left' : `of ${allowance.limit} left today`}
          </Text>
        )}
      </Container>
    </FontScaleLimit>
  );
}

const Container = styled(Row)`
  padding: ${({ theme }) => `0px ${theme.spacing.lg}px ${theme.spacing.sm}px`};
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;
