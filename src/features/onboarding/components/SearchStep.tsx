import type { Place } from '../../../api/generated';
import { PageIntro } from '../../../components/PageIntro';
import { Screen, TextButton } from '../../../components/ui';
import { useKeyboardHeight } from '../../../hooks/useKeyboardHeight';
import type { PositionFailure } from '../../../services/geolocation';
import { PlaceSearch } from '../../locations';
import { StepHeader } from './StepHeader';

const FAILURE_MESSAGES: Record<PositionFailure, string> = {
  denied: 'Location access is off, which is fine. Search for a place instead.',
  unavailable: 'Couldn’t find your position. Search for a place instead.',
};

interface SearchStepProps {
  positionFailure?: PositionFailure;
  onSelectPlace: (place: Place) => void;
  onSkip: () => void;
  onBack: () => void;
}

export function SearchStep({ positionFailure, onSelectPlace, onSkip, onBack }: SearchStepProps) {
  // On a small phone the keyboard leaves room only for the field and its results.
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return (
    <Screen
      scroll={false}
      header={<StepHeader stepNumber={2} onBack={onBack} />}
      footer={!isKeyboardOpen && <TextButton label="Choose later" onPress={onSkip} />}
    >
      {!isKeyboardOpen && (
        <PageIntro
          title="Pick your first place"
          message={
            positionFailure ? FAILURE_MESSAGES[positionFailure] : 'You can change it at any time.'
          }
        />
      )}
      {/* After a failure, the keyboard would hide its explanation. */}
      <PlaceSearch autoFocus={!positionFailure} onSelectPlace={onSelectPlace} />
    </Screen>
  );
}
