import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { IconButton, Row } from '../../../components/ui';
import { useAndroidBack } from '../../../hooks/useAndroidBack';

const STEP_NUMBERS = [1, 2, 3];

export function StepHeader({ stepNumber, onBack }: { stepNumber: number; onBack?: () => void }) {
  const insets = useSafeAreaInsets();
  return (
    <Bar gap="xs" $topInset={insets.top} $hasBackButton={onBack !== undefined}>
      {onBack && <BackButton onBack={onBack} />}
      <Row
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
        flex
        gap="sm"
      >
        {STEP_NUMBERS.map(number => (
          <Segment key={number} $isReached={number <= stepNumber} />
        ))}
      </Row>
    </Bar>
  );
}

function BackButton({ onBack }: { onBack: () => void }) {
  useAndroidBack(onBack);
  return <IconButton icon={ChevronLeft} label="Back" color="text" onPress={onBack} />;
}

const Bar = styled(Row)<{ $topInset: number; $hasBackButton: boolean }>`
  height: ${({ theme }) => theme.sizes.touchTarget}px;
  margin-top: ${({ $topInset }) => $topInset}px;
  padding-right: ${({ theme }) => theme.spacing.lg}px;
  padding-left: ${({ theme, $hasBackButton }) => theme.spacing[$hasBackButton ? 'xs' : 'lg']}px;
`;

const Segment = styled.View<{ $isReached: boolean }>`
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme, $isReached }) => theme.colors[$isReached ? 'primary' : 'track']};
`;
