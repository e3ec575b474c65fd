import type { Place, ShootType } from '../../../api/generated';
import type { Submission } from '../../../hooks/useSubmission';
import type { PositionFailure } from '../../../services/geolocation';
import { DisclaimerStep } from '../components/DisclaimerStep';
import { PermissionStep } from '../components/PermissionStep';
import { SearchStep } from '../components/SearchStep';
import { ShootTypeStep } from '../components/ShootTypeStep';

export type OnboardingStep = 'shootType' | 'permission' | 'search' | 'disclaimer';

interface OnboardingViewProps {
  step: OnboardingStep;
  shootType: ShootType;
  isLocating: boolean;
  positionFailure?: PositionFailure;
  submission: Submission<void>;
  onChangeStep: (step: OnboardingStep) => void;
  onSelectShootType: (shootType: ShootType) => void;
  onLocate: () => void;
  onSelectPlace: (place: Place) => void;
  onBack: () => void;
}

export function OnboardingView({ step, onChangeStep, onBack, ...props }: OnboardingViewProps) {
  switch (step) {
    case 'shootType':
      return (
        <ShootTypeStep
          shootType={props.shootType}
          onSelect={props.onSelectShootType}
          onContinue={() => onChangeStep('permission')}
        />
      );
    case 'permission':
      return (
        <PermissionStep
          isLocating={props.isLocating}
          onLocate={props.onLocate}
          onSearch={() => onChangeStep('search')}
          onBack={onBack}
        />
      );
    case 'search':
      return (
        <SearchStep
          positionFailure={props.positionFailure}
          onSelectPlace={props.onSelectPlace}
          onSkip={() => onChangeStep('disclaimer')}
          onBack={onBack}
        />
      );
    case 'disclaimer':
      return <DisclaimerStep submission={props.submission} onBack={onBack} />;
  }
}
